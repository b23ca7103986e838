import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Action, Blank, Presenter } from '@parchi/widgets';

import { Screen } from '../components/Screen';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="Something went wrong">
      <Blank
        icon="alert-circle-outline"
        text="This screen stopped working. Your jobs and any unfinished intake are safe."
      >
        <Action label="Try again" look="filled" onPress={resetErrorBoundary} />
      </Blank>
    </Screen>
  );
}

/** Gives every screen a place for its sheets, and keeps its crash from taking the app down. */
export const screenShell = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={Crashed}>
    <Presenter>{children}</Presenter>
  </ErrorBoundary>
);
