import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { draftsSlice } from './drafts';
import { createDraftListener } from './draftStorage';
import type { Services } from './endpoints';
import { messageEditsSlice } from './messageEdits';
import { premiumCheckSlice } from './premiumCheck';
import { recordsApi } from './recordsApi';
import { serverTasksSlice } from './serverTasks';

const reducer = combineSlices(recordsApi, draftsSlice, serverTasksSlice, messageEditsSlice, premiumCheckSlice);

export const createStore = (services: Services) =>
  configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services } }).concat(createDraftListener(), recordsApi.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type Thunk<Result = Promise<void>> = ThunkAction<Result, AppState, Services, UnknownAction>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
