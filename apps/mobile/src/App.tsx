import './device/pluralRules';

import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { t } from '@parchi/rules';
import { Button, colors, Deferred, EmptyState, KeyboardProvider, Progress } from '@parchi/widgets';

import { AppRoot, firstMetrics } from './device/appRoot';
import { loadFonts } from './device/fonts';
import { RootNavigator } from './navigation/RootNavigator';
import { warmUp } from './navigation/warmUp';
import { followClock } from './store/clock';
import { failureOf } from './store/failure';
import { openStore, runBackgroundWork } from './store/openStore';
import type { AppStore } from './store/store';

function BackgroundWork({ store }: { store: AppStore }) {
  useEffect(() => runBackgroundWork(store), [store]);
  return null;
}

function Startup() {
  const [{ store, failure, upgraded }, setOutcome] = useState<{
    store?: AppStore;
    failure?: string;
    upgraded?: number;
  }>({});
  function start() {
    void Promise.all([openStore((fraction) => setOutcome({ upgraded: fraction })), loadFonts()]).then(
      ([opened]) => setOutcome({ store: opened }),
      (error: unknown) => setOutcome({ failure: failureOf(error).message }),
    );
    void warmUp();
  }
  useEffect(start, []);
  useEffect(() => store && followClock(store), [store]);

  if (failure) {
    const retry = () => {
      setOutcome({});
      start();
    };
    return (
      <EmptyState icon="alert-circle-outline" text={failure}>
        <Button label={t('Try again')} look="filled" onPress={retry} />
      </EmptyState>
    );
  }
  if (upgraded !== undefined) {
    return (
      <EmptyState icon="database-sync-outline" text={t('Bringing your records up to date. This happens once.')}>
        <Progress label={t('Upgrading')} fraction={upgraded} />
      </EmptyState>
    );
  }
  return (
    store && (
      <Provider store={store}>
        <RootNavigator />
        <Deferred>
          <BackgroundWork store={store} />
        </Deferred>
      </Provider>
    )
  );
}

export function App() {
  return (
    <AppRoot style={styles.app}>
      <SafeAreaProvider initialMetrics={firstMetrics}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <Startup />
        </KeyboardProvider>
      </SafeAreaProvider>
    </AppRoot>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });
