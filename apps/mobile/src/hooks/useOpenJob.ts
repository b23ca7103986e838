import { useNavigation } from '@react-navigation/native';

import { loadJob } from '../store/recordsApi';
import { useAppDispatch } from '../store/store';

export function useOpenJob() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (jobId: string) => dispatch(loadJob(jobId)).then(() => navigation.navigate('Job', { jobId }));
}
