import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MuseumObject } from '../../domain/records/records';
import { Text } from '../../ui/Text';

/** As on a gallery label: the number small above the title. `place` stands in for its location. */
export function ObjectLabel({ object, place }: { object: MuseumObject; place?: string | null }): ReactElement {
  return (
    <View>
      <Text kind="label" colour="muted" numberOfLines={1}>
        {[object.accessionNo, place ?? object.location].filter(Boolean).join('  ·  ')}
      </Text>
      <Text kind="title" numberOfLines={2}>
        {object.title}
      </Text>
    </View>
  );
}
