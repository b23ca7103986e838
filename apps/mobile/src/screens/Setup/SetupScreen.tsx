import { NEW_SHOP, readShopDetails } from '@parchi/rules';
import { Action, Across, Words } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { ShopFields } from '../../components/ShopFields';
import { useAction } from '../../hooks/useAction';
import { useTypedForm } from '../../hooks/useTypedForm';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

export function SetupScreen({ navigation }: ScreenProps<'Setup'>) {
  const form = useTypedForm(readShopDetails, NEW_SHOP);
  const [setUpShop] = recordsApi.useSetUpShopMutation();
  const save = useAction('The shop was not saved', async () => {
    const details = form.submit();
    if (details) await setUpShop(details).unwrap();
  });

  return (
    <Screen
      title="Set up your shop"
      footer={
        <Across>
          <Action label="Restore a backup" look="plain" onPress={() => navigation.navigate('Restore')} />
          <Action label="Save" look="filled" grow onPress={save} />
        </Across>
      }
    >
      <Words tone="secondary">These details go on your job cards. Everything stays on this phone.</Words>
      <ShopFields form={form} />
    </Screen>
  );
}
