import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { BackendError, isOutage } from '@parchi/backend';

import { onChanceToRetry } from '../../device/connection';
import { failureOf } from '../failure';
import type { Thunk } from '../store';

import { backOff } from './backOff';

/** The pieces of work that need the server. Each runs once at a time. */
export type ServerTaskName = 'prices' | 'payment' | 'backup' | 'lookup' | 'restore' | 'photos';
export type Step = 'connecting' | 'encrypting' | 'uploading' | 'downloading' | 'checking' | 'restoring';

export type ServerTaskState =
  | { phase: 'working'; step: Step; percent: number }
  | { phase: 'offline' | 'failed'; message: string; reason?: BackendError['reason'] };

export interface ServerTask {
  signal: AbortSignal;
  /** Throws once the task is cancelled, which stops the work that reports. */
  onProgress(step: Step, fraction: number): void;
  /** Waits out an outage around one call, so that the work before it is not done again. One call at a time. */
  retrying<Answer>(call: () => Promise<Answer>): Promise<Answer>;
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

/** Drawing each per cent would take longer than a small backup itself. */
const REDRAW_MS = 500;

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
 * Runs work until it reaches the server, trying again on each reconnection and on a timer that backs off. Gives
 * undefined if it is cancelled or fails, and the failure is then in the state.
 */
export const runServerTask =
  <Result>(name: ServerTaskName, work: (task: ServerTask) => Promise<Result>): Thunk<Promise<Result | undefined>> =>
  async (dispatch, getState) => {
    if (isUnderWay(getState().serverTasks[name])) return;
    const show = (to?: ServerTaskState) => void dispatch(serverTasksSlice.actions.changed({ name, to }));
    const cancel = new AbortController();
    const { signal } = cancel;
    // Listening from the start catches a reconnection that comes while an attempt is still failing.
    let wake: (by: 'chance' | 'timer') => void = () => {};
    let tries = 0;
    let shownAt = 0;
    const retry = () => wake('chance');
    const stopListening = onChanceToRetry(retry);
    running.set(name, { cancel, retry });

    function onProgress(step: Step, fraction: number) {
      if (signal.aborted) throw new Error('Cancelled');
      // A transfer that has moved goes on from there, so its waits start afresh.
      if (step === 'uploading' || step === 'downloading') tries = 0;
      const now = getState().serverTasks[name];
      const percent = Math.min(100, Math.floor(fraction * 100));
      const isSameStep = now?.phase === 'working' && now.step === step;
      if (isSameStep && (now.percent === percent || performance.now() - shownAt < REDRAW_MS)) return;
      shownAt = performance.now();
      show({ phase: 'working', step, percent });
    }

    async function retrying<Answer>(call: () => Promise<Answer>) {
      for (;;) {
        const woken = new Promise<'chance' | 'timer'>((resolve) => (wake = resolve));
        try {
          return await call();
        } catch (error) {
          if (signal.aborted || !isOutage(error)) throw error;
          show({ phase: 'offline', message: error.message });
        }
        const timer = setTimeout(wake, backOff(tries++), 'timer');
        const wokenBy = await woken;
        clearTimeout(timer);
        // The timer's tries leave the notice in place, so that it does not flicker under the operator's thumb.
        if (wokenBy === 'chance' || signal.aborted) onProgress('connecting', 0);
      }
    }

    let ending: ServerTaskState | undefined;
    try {
      onProgress('connecting', 0);
      return await retrying(() => work({ signal, onProgress, retrying }));
    } catch (error) {
      const reason = error instanceof BackendError ? error.reason : undefined;
      if (!signal.aborted) ending = { phase: 'failed', message: failureOf(error).message, reason };
    } finally {
      stopListening();
      running.delete(name);
      show(ending);
    }
  };
