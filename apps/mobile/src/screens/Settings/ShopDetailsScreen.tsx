import { formatPhone, parseShopDetails } from '@parchi/rules';

import { ShopFields } from '../../components/ShopFields';
import { useShop } from '../../hooks/useShop';
import { useTypedForm } from '../../hooks/useTypedForm';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

export function ShopDetailsScreen() {
  const { name, phone, address, terms, jobPrefix } = useShop();
  const form = useTypedForm(parseShopDetails, { name, phone: formatPhone(phone), address, terms, jobPrefix });
  const [updateShop] = recordsApi.useUpdateShopMutation();
  return (
    <SettingsForm title="Shop details" form={form} store={updateShop}>
      <ShopFields form={form} />
    </SettingsForm>
  );
}
