import { newShop, parseShopDetails, t } from '@parchi/rules';
import { Button, HStack, Text } from '@parchi/widgets';

import { LanguageChoice } from '../../components/LanguageChoice';
import { Screen } from '../../components/Screen';
import { ShopFields } from '../../components/ShopFields';
import { useAction } from '../../hooks/useAction';
import { useKeptForm } from '../../hooks/useKeptForm';
import { useMutation } from '../../hooks/useMutation';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

export function SetupScreen({ navigation }: ScreenProps<'Setup'>) {
  const form = useKeptForm(parseShopDetails, newShop());
  const setUpShop = useMutation(recordsApi.endpoints.setUpShop);
  const save = useAction(t('The shop was not saved'), async () => {
    const details = form.submit();
    if (details) await setUpShop(details);
  });

  return (
    <Screen
      title={t('Set up your shop')}
      footer={
        <HStack>
          <Button label={t('Restore a backup')} look="plain" onPress={() => navigation.navigate('Restore')} />
          <Button label={t('Save')} look="filled" grow onPress={save} />
        </HStack>
      }
    >
      <LanguageChoice />
      <Text tone="secondary">{t('These details go on your job cards. Everything stays on this phone.')}</Text>
      <ShopFields form={form} />
    </Screen>
  );
}
