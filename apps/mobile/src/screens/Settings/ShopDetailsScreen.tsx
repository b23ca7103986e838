import { formatPhone, parseShopDetails, t } from '@parchi/rules';

import { ShopFields } from '../../components/ShopFields';
import { useForm } from '../../hooks/useForm';
import { useShop } from '../../hooks/useShop';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

export function ShopDetailsScreen() {
  const { name, phone, address, terms, jobPrefix } = useShop();
  const form = useForm(parseShopDetails, { name, phone: formatPhone(phone), address, terms, jobPrefix });
  const [updateShop] = recordsApi.useUpdateShopMutation();
  return (
    <SettingsForm title={t('Shop details')} form={form} store={updateShop}>
      <ShopFields form={form} />
    </SettingsForm>
  );
}
