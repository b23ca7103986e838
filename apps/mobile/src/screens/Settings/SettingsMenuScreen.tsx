import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { LANGUAGE_LABELS, t } from '@parchi/rules';
import { ListRow } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { useShop } from '../../hooks/useShop';

import { ErrorLogRow } from './ErrorLogRow';
import { LanguageRow } from './LanguageRow';

export function SettingsMenuScreen() {
  const navigation = useNavigation();
  const shop = useShop();
  const sections = [
    {
      to: 'ShopDetails',
      icon: 'storefront-outline',
      title: t('Shop details'),
      detail: t('Name, phone, address, terms and prefix'),
    },
    {
      to: 'ChecklistLabels',
      icon: 'format-list-checks',
      title: t('Checklist'),
      detail: t('The twelve items checked at intake'),
    },
    {
      to: 'Messages',
      icon: 'whatsapp',
      title: t('Messages'),
      detail: t('Language and templates: {language}', { language: LANGUAGE_LABELS[shop.language] }),
    },
    {
      to: 'Warranty',
      icon: 'shield-check-outline',
      title: t('Warranty'),
      detail: t('{days, plural, =0 {None} one {# day from delivery} other {# days from delivery}}', {
        days: shop.warrantyDays,
      }),
    },
    { to: 'Export', icon: 'file-excel-outline', title: t('Export'), detail: t('Jobs and payments in a spreadsheet') },
    { to: 'Premium', icon: 'star-outline', title: t('Premium'), detail: t('Unlimited job cards and backup') },
    {
      to: 'Backup',
      icon: 'cloud-lock-outline',
      title: t('Backup and restore'),
      detail: t('Encrypted, for a new phone'),
    },
  ] as const;

  return (
    <Screen title={t('Settings')}>
      <View>
        <LanguageRow />
        {sections.map(({ to, ...row }) => (
          <ListRow key={to} {...row} onPress={() => navigation.navigate(to)} />
        ))}
        <ErrorLogRow />
      </View>
    </Screen>
  );
}
