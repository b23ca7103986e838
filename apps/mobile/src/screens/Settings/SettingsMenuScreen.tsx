import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { LANGUAGE_LABELS } from '@parchi/rules';
import { ListRow } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { useShop } from '../../hooks/useShop';

export function SettingsMenuScreen() {
  const navigation = useNavigation();
  const shop = useShop();
  const sections = [
    {
      to: 'ShopDetails',
      icon: 'storefront-outline',
      title: 'Shop details',
      detail: 'Name, phone, address, terms and prefix',
    },
    {
      to: 'ChecklistLabels',
      icon: 'format-list-checks',
      title: 'Checklist',
      detail: 'The twelve items checked at intake',
    },
    {
      to: 'Messages',
      icon: 'whatsapp',
      title: 'Messages',
      detail: `Language and templates: ${LANGUAGE_LABELS[shop.language]}`,
    },
    { to: 'Premium', icon: 'star-outline', title: 'Premium', detail: 'Unlimited job cards and backup' },
    { to: 'Backup', icon: 'cloud-lock-outline', title: 'Backup and restore', detail: 'Encrypted, for a new phone' },
  ] as const;

  return (
    <Screen title="Settings">
      <View>
        {sections.map(({ to, ...row }) => (
          <ListRow key={to} {...row} onPress={() => navigation.navigate(to)} />
        ))}
      </View>
    </Screen>
  );
}
