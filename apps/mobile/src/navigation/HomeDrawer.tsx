import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';

import { Deferred } from '@parchi/widgets';

import { DrawerMenu } from './DrawerMenu';
import { InLanguage } from './InLanguage';
import type { DrawerParams } from './routes';
import { DRAWER_SCREENS } from './screens';
import { screenShell } from './ScreenShell';

const Drawer = createDrawerNavigator<DrawerParams>();

/** Names the menu, and so runs its module, only when it is drawn. */
const LateMenu = (props: DrawerContentComponentProps) => <DrawerMenu {...props} />;

export function HomeDrawer() {
  return (
    <Drawer.Navigator
      drawerContent={(props) => (
        <InLanguage>
          <Deferred>
            <LateMenu {...props} />
          </Deferred>
        </InLanguage>
      )}
      screenLayout={screenShell}
      screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: { width: 280 } }}
    >
      {Object.entries(DRAWER_SCREENS).map(([name, { getComponent }]) => (
        <Drawer.Screen key={name} name={name as keyof DrawerParams} getComponent={getComponent} />
      ))}
    </Drawer.Navigator>
  );
}
