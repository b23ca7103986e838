import { recordsApi } from '../store/recordsApi';
import { useAppSelector } from '../store/store';

const selectShop = recordsApi.endpoints.shop.select();

/** Null before first-run setup. The store keeps this query alive from the start. */
export const useShopIfSetUp = () => useAppSelector((state) => selectShop(state).data ?? null);

export function useShop() {
  const shop = useShopIfSetUp();
  if (!shop) throw new Error('This screen needs a shop that is set up');
  return shop;
}
