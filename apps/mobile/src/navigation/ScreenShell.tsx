import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { t } from '@parchi/rules';
import { Button, EmptyState, Presenter, useDismissTop } from '@parchi/widgets';

import { Screen } from '../components/Screen';
import { logError } from '../store/errorLog';

import { InLanguage } from './InLanguage';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title={t('Something went wrong')}>
      <EmptyState
        icon="alert-circle-outline"
        text={t('This screen stopped working. Your jobs and any unfinished intake are safe.')}
      >
        <Button label={t('Try again')} look="filled" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** What a browser's back button and an iPhone's edge swipe send. */
const WAYS_BACK = ['GO_BACK', 'RESET', 'POP'];

/** Going back closes a sheet or question before it leaves the screen. */
function CloseOverlayOnBack() {
  const navigation = useNavigation();
  const dismissTop = useDismissTop();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (WAYS_BACK.includes(event.data.action.type) && dismissTop()) event.preventDefault();
      }),
    [navigation, dismissTop],
  );
  // From one of the drawer's screens to another nothing is removed, and so nothing can be prevented.
  useEffect(() => navigation.addListener('blur', dismissTop), [navigation, dismissTop]);
  return null;
}

/** Gives every screen a place for its sheets, and keeps its crash from taking the app down. */
export const screenShell = ({ route, children }: { route: { name: string }; children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={Crashed} onError={logError}>
    <Presenter>
      <CloseOverlayOnBack />
      {/* The drawer would forget its place. Its own screens come through here too. */}
      {route.name === 'Home' ? children : <InLanguage>{children}</InLanguage>}
    </Presenter>
  </ErrorBoundary>
);
