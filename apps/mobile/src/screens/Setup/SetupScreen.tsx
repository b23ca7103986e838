import { NEW_SHOP, parseShopDetails } from '@parchi/rules';
import { Button, HStack, Text } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { ShopFields } from '../../components/ShopFields';
import { useAction } from '../../hooks/useAction';
import { useTypedForm } from '../../hooks/useTypedForm';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

export function SetupScreen({ navigation }: ScreenProps<'Setup'>) {
  const form = useTypedForm(parseShopDetails, NEW_SHOP);
  const [setUpShop] = recordsApi.useSetUpShopMutation();
  const save = useAction('The shop was not saved', async () => {
    const details = form.submit();
    if (details) await setUpShop(details).unwrap();
  });

  return (
    <Screen
      title="Set up your shop"
      footer={
        <HStack>
          <Button label="Restore a backup" look="plain" onPress={() => navigation.navigate('Restore')} />
          <Button label="Save" look="filled" grow onPress={save} />
        </HStack>
      }
    >
      <Text tone="secondary">These details go on your job cards. Everything stays on this phone.</Text>
      <ShopFields form={form} />
    </Screen>
  );
}
