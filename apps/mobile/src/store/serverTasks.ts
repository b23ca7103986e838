import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { BackendError } from '@parchi/backend';

import { onChanceToRetry } from '../device/connection';

import { failureOf } from './failure';
import type { Thunk } from './store';

/** The pieces of work that need the server. Each runs once at a time. */
export type ServerTaskName = 'prices' | 'payment' | 'backup' | 'lookup' | 'restore';
export type Step = 'connecting' | 'encrypting' | 'uploading' | 'downloading' | 'checking' | 'restoring';

export type ServerTaskState =
  { phase: 'working'; step: Step; percent: number } | { phase: 'offline' | 'failed'; message: string };

export interface ServerTask {
  signal: AbortSignal;
  /** Throws once the task is cancelled, which stops the work that reports. */
  onProgress(step: Step, fraction: number): void;
}

export const serverTasksSlice = createSlice({
  name: 'serverTasks',
  initialState: {} as Partial<Record<ServerTaskName, ServerTaskState>>,
  reducers: {
    changed(state, { payload }: PayloadAction<{ name: ServerTaskName; to?: ServerTaskState }>) {
      state[payload.name] = payload.to;
    },
  },
});

export const isUnderWay = (task?: ServerTaskState) => task !== undefined && task.phase !== 'failed';

const running = new Map<ServerTaskName, { cancel: AbortController; retry?(): void }>();

export const retryServerTask = (name: ServerTaskName) => running.get(name)?.retry?.();

/** Stops the task, or clears its failure. */
export const dropServerTask =
  (name: ServerTaskName): Thunk<void> =>
  (dispatch) => {
    const control = running.get(name);
    if (!control) dispatch(serverTasksSlice.actions.changed({ name }));
    control?.cancel.abort();
    control?.retry?.();
  };

/**
 * Runs work until it reaches the server, trying again on each reconnection. Gives undefined if it is cancelled or
 * fails, and the failure is then in the state.
 */
export const runServerTask =
  <Result>(name: ServerTaskName, work: (task: ServerTask) => Promise<Result>): Thunk<Promise<Result | undefined>> =>
  async (dispatch, getState) => {
    if (isUnderWay(getState().serverTasks[name])) return;
    const show = (to?: ServerTaskState) => void dispatch(serverTasksSlice.actions.changed({ name, to }));
    const cancel = new AbortController();
    const { signal } = cancel;
    // Listening from the start catches a reconnection that comes while an attempt is still failing.
    let onChance = () => {};
    const retry = () => onChance();
    const stopListening = onChanceToRetry(retry);
    running.set(name, { cancel, retry });

    function onProgress(step: Step, fraction: number) {
      if (signal.aborted) throw new Error('Cancelled');
      const now = getState().serverTasks[name];
      const percent = Math.min(100, Math.floor(fraction * 100));
      if (now?.phase !== 'working' || now.step !== step || now.percent !== percent) {
        show({ phase: 'working', step, percent });
      }
    }

    let ending: ServerTaskState | undefined;
    try {
      for (;;) {
        const chance = new Promise<void>((resolve) => (onChance = resolve));
        onProgress('connecting', 0);
        try {
          return await work({ signal, onProgress });
        } catch (error) {
          if (!(error instanceof BackendError && error.reason === 'unreachable')) throw error;
          show({ phase: 'offline', message: error.message });
          await chance;
        }
      }
    } catch (error) {
      if (!signal.aborted) ending = { phase: 'failed', message: failureOf(error).message };
    } finally {
      stopListening();
      running.delete(name);
      show(ending);
    }
  };
