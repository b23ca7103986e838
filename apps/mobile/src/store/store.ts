import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Services } from './endpoints';
import { draftsSlice } from './intake/drafts';
import { createDraftListener } from './intake/draftStorage';
import { messageEditsSlice } from './messageEdits';
import { premiumCheckSlice } from './premium/premiumCheck';
import { recordsApi } from './recordsApi';
import { serverTasksSlice } from './server/serverTasks';

const reducer = combineSlices(recordsApi, draftsSlice, serverTasksSlice, messageEditsSlice, premiumCheckSlice);

export const createStore = (services: Services) =>
  configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services } }).concat(createDraftListener(), recordsApi.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;
export type StoreState = ReturnType<typeof reducer>;
export type StoreDispatch = ThunkDispatch<StoreState, Services, UnknownAction>;
export type Thunk<Result = Promise<void>> = ThunkAction<Result, StoreState, Services, UnknownAction>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<StoreState>();
