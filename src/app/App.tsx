import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { thisDevice } from '../platform/device';
import { claimStorage } from '../platform/host';
import { Recovery } from '../screens/backup/Recovery';
import { CollectionContext, SessionContext } from '../screens/shared/session';
import { Session } from '../state/session';
import { DialogProvider } from '../ui/dialogs';
import { Empty, Loading } from '../ui/notices';
import { Screen } from '../ui/Screen';
import { DarkContext } from '../ui/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './Navigation';

const Content = observer(function Content({
  session,
  elsewhere,
}: {
  session: Session;
  elsewhere: boolean;
}): ReactElement {
  const { state } = session;
  if (state.kind === 'failed') return <Recovery fault={state.fault} reason={state.reason} />;
  if (state.kind === 'open') {
    return (
      <CollectionContext value={state.collection}>
        <Navigation />
      </CollectionContext>
    );
  }
  return (
    <Screen title="Museum Light">
      {elsewhere && (
        <Empty
          icon="info"
          title="The app is open elsewhere"
          text="Use the other tab, or close it and reload this one. Nothing has been touched."
        />
      )}
      {state.kind === 'refused' && <Empty icon="warning" title="This version is too old" text={state.reason} />}
      {state.kind === 'opening' && !elsewhere && <Loading />}
    </Screen>
  );
});

export function App(): ReactElement {
  const [session] = useState(() => new Session(thisDevice()));
  const [elsewhere, setElsewhere] = useState(false);
  const dark = useColorScheme() === 'dark';
  useEffect(() => {
    void claimStorage().then(claimed => (claimed ? session.open() : setElsewhere(true)));
    return () => void session.close();
  }, [session]);
  return (
    <SafeAreaProvider>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SessionContext value={session}>
        <DarkContext value={dark}>
          <DialogProvider>
            <ErrorBoundary>
              <Content session={session} elsewhere={elsewhere} />
            </ErrorBoundary>
          </DialogProvider>
        </DarkContext>
      </SessionContext>
    </SafeAreaProvider>
  );
}
