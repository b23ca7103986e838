import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '@parchi/rules';
import { colors, radius, space, Text, ThemedIcon, Touchable } from '@parchi/widgets';

import { LastBackup } from '../components/backup/LastBackup';
import { useShop } from '../hooks/useShop';

import { DRAWER_SCREENS } from './screens';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const shop = useShop();
  const closed = useDrawerStatus() === 'closed';
  return (
    <SafeAreaView aria-hidden={closed} style={styles.menu}>
      <View style={styles.header}>
        <View style={styles.badge}>
          <ThemedIcon name="storefront-outline" tone="onPrimary" size={26} />
        </View>
        <View style={styles.menu}>
          <Text kind="title">{shop.name}</Text>
          <Text kind="caption" tone="secondary">
            {shop.phone}
          </Text>
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {Object.entries(DRAWER_SCREENS).map(([name, { title, icon }]) => {
          const active = name === state.routes[state.index]?.name;
          const ink = active ? 'onPrimary' : 'secondary';
          return (
            <Touchable
              key={name}
              aria-label={t(title)}
              tabIndex={closed ? -1 : 0}
              onPress={() => (active ? navigation.closeDrawer() : navigation.navigate(name))}
              style={[styles.item, active && styles.active]}
            >
              <ThemedIcon name={icon} tone={ink} />
              <Text kind="strong" tone={ink}>
                {t(title)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <View style={styles.footer}>
        <LastBackup />
      </View>
    </SafeAreaView>
  );
}

const row = { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' } as const;

const styles = StyleSheet.create({
  menu: { flex: 1 },
  header: { ...row, gap: space.m, padding: space.l, borderBottomWidth: 1, borderColor: colors.border },
  badge: { padding: space.m, borderRadius: 2 * radius.pill, backgroundColor: colors.primary },
  items: { gap: space.xs, padding: space.s },
  item: { ...row, gap: space.l, paddingHorizontal: space.m, borderRadius: radius.control },
  footer: { padding: space.l, borderTopWidth: 1, borderColor: colors.border },
  active: { backgroundColor: colors.primary },
});
