import { useEffect } from 'react';

import { dropErrand, type ErrandName, isUnderWay } from '../store/errands';
import { useAppDispatch, useAppSelector } from '../store/store';

/** Whether an errand is under way. It is dropped when the screen that started it closes. */
export function useErrand(name: ErrandName) {
  const dispatch = useAppDispatch();
  useEffect(() => () => dispatch(dropErrand(name)), [dispatch, name]);
  return useAppSelector(({ errands }) => isUnderWay(errands[name]));
}
