import { FRESH, recordsApi } from '../store/recordsApi';
import type { FoundCode } from '../store/recoveryCode';
import { useAppDispatch } from '../store/store';

/** Gives whether a code that was looked up is now this phone's. */
export function useCodeChoice() {
  const dispatch = useAppDispatch();
  return async ({ code }: FoundCode) =>
    (await dispatch(recordsApi.endpoints.premium.initiate(undefined, FRESH)).unwrap()).code === code;
}
