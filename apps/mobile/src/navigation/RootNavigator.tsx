import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import { useShopIfSetUp } from '../hooks/useShop';
import { useAppStore } from '../store/store';

import { HomeDrawer } from './HomeDrawer';
import { linking } from './linking';
import type { StackParams } from './routes';
import { STACK_SCREENS } from './screens';
import { screenShell } from './ScreenShell';

const Stack = createStackNavigator<StackParams>();

export function RootNavigator() {
  const isSetUp = useShopIfSetUp() !== null;
  const navigation = useNavigationContainerRef<StackParams>();
  const store = useAppStore();

  function resumeDraft() {
    const { fresh, edit } = store.getState().drafts;
    if ((navigation.getCurrentRoute()?.name as string) !== 'Dashboard') return;
    if (edit) {
      navigation.navigate('Job', { jobId: edit.jobId });
      navigation.navigate('EditIntake', { jobId: edit.jobId });
    } else if (fresh) navigation.navigate('NewJob');
  }

  return (
    <NavigationContainer ref={navigation} linking={linking} documentTitle={{ enabled: false }} onReady={resumeDraft}>
      <Stack.Navigator screenLayout={screenShell} screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {isSetUp && <Stack.Screen name="Home" component={HomeDrawer} />}
        {Object.entries(STACK_SCREENS)
          .filter(([, { shown }]) => shown === 'always' || isSetUp !== (shown === 'beforeSetup'))
          .map(([name, { getComponent }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackParams}
              getComponent={getComponent as () => ComponentType}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
