import { useCallback } from 'react';

import { type Mutation, runMutation } from '../store/endpoints';
import { useAppDispatch } from '../store/store';

/** Unlike RTK Query's own hook, its promise rejects, so a failed write cannot pass unnoticed. */
export function useMutation<Input, Result>(endpoint: Mutation<Input, Result>) {
  const dispatch = useAppDispatch();
  return useCallback((input: Input) => dispatch(runMutation(endpoint, input)), [dispatch, endpoint]);
}
