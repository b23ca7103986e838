import { StackActions, useNavigation } from '@react-navigation/native';

import { loadJob } from '../store/recordsApi';
import { useAppDispatch } from '../store/store';

/** From another job it takes 'push', since navigating would only change the job on that screen. */
export function useOpenJob(way: 'navigate' | 'push' | 'replace' = 'navigate') {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return async (jobId: string) => {
    await dispatch(loadJob(jobId));
    if (way === 'navigate') navigation.navigate('Job', { jobId });
    else navigation.dispatch(StackActions[way]('Job', { jobId }));
  };
}
