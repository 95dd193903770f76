import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Empty } from '../../ui/notices';
import { useNavigator } from '../routes';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';

export const WeekPatterns = observer(function WeekPatterns(): ReactElement {
  const {
    library: { weekPatterns },
    show,
  } = useCollection();
  const { navigate } = useNavigator();
  return (
    <Page
      title="Week patterns"
      footer={<Button grow kind="primary" label="New week pattern" onPress={() => navigate('WeekPatternEditor')} />}
    >
      {!weekPatterns.length && (
        <Empty
          icon="calendar"
          title="No week patterns yet"
          text="Save a room’s open days, hours, seasons and holidays once, and pick them in any entry, room or exhibition."
        />
      )}
      <View>
        {weekPatterns.map(pattern => (
          <Row
            key={pattern.id}
            label={pattern.name}
            detail={`${show.week(pattern)} · ${show.count(pattern.holidays.length, 'holiday')}`}
            onPress={() => navigate('WeekPatternEditor', { patternId: pattern.id })}
          />
        ))}
      </View>
    </Page>
  );
});
