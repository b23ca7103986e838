import { useNavigation } from '@react-navigation/native';

import { FRESH, recordsApi } from '../store/recordsApi';
import { useAppDispatch } from '../store/store';

import { useAction } from './useAction';

/** Opens the intake, or the upgrade sheet once the free job cards are used. */
export function useNewJob() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useAction('A new job could not be started', async () => {
    const left = await dispatch(recordsApi.endpoints.jobsLeft.initiate(undefined, FRESH)).unwrap();
    navigation.navigate(left === 0 ? 'Premium' : 'NewJob');
  });
}
