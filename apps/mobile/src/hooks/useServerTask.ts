import { useEffect } from 'react';

import { dropServerTask, isUnderWay, type ServerTaskName } from '../store/server/serverTasks';
import { useAppDispatch, useAppSelector } from '../store/store';

/** Whether a task is under way. It is dropped when the screen that started it closes. */
export function useServerTask(name: ServerTaskName) {
  const dispatch = useAppDispatch();
  useEffect(() => () => dispatch(dropServerTask(name)), [dispatch, name]);
  return useAppSelector(({ serverTasks }) => isUnderWay(serverTasks[name]));
}
