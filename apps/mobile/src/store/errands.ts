import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { BackendError } from '@parchi/backend';

import { onChanceToRetry } from '../device/connection';

import { failureOf } from './failure';
import type { Thunk } from './store';

/** The pieces of work that need the server. Each runs once at a time. */
export type ErrandName = 'prices' | 'payment' | 'backup' | 'lookup' | 'restore';
export type Step = 'connecting' | 'encrypting' | 'uploading' | 'downloading' | 'checking' | 'restoring';

export type ErrandState =
  { phase: 'working'; step: Step; percent: number } | { phase: 'offline' | 'failed'; message: string };

export interface Errand {
  signal: AbortSignal;
  /** Throws once the errand is cancelled, which stops the work that reports. */
  onProgress(step: Step, fraction: number): void;
}

export const errandsSlice = createSlice({
  name: 'errands',
  initialState: {} as Partial<Record<ErrandName, ErrandState>>,
  reducers: {
    changed(state, { payload }: PayloadAction<{ name: ErrandName; to?: ErrandState }>) {
      state[payload.name] = payload.to;
    },
  },
});

export const isUnderWay = (errand?: ErrandState) => errand !== undefined && errand.phase !== 'failed';

const running = new Map<ErrandName, { cancel: AbortController; retry?(): void }>();

export const retryErrand = (name: ErrandName) => running.get(name)?.retry?.();

/** Stops the errand, or clears its failure. */
export const dropErrand =
  (name: ErrandName): Thunk<void> =>
  (dispatch) => {
    const control = running.get(name);
    if (!control) dispatch(errandsSlice.actions.changed({ name }));
    control?.cancel.abort();
    control?.retry?.();
  };

/**
 * Runs work until it reaches the server, trying again on each reconnection. Gives undefined if it is cancelled or
 * fails, and the failure is then in the state.
 */
export const runErrand =
  <Result>(name: ErrandName, work: (errand: Errand) => Promise<Result>): Thunk<Promise<Result | undefined>> =>
  async (dispatch, getState) => {
    if (isUnderWay(getState().errands[name])) return;
    const show = (to?: ErrandState) => void dispatch(errandsSlice.actions.changed({ name, to }));
    const cancel = new AbortController();
    const { signal } = cancel;
    // Listening from the start catches a reconnection that comes while an attempt is still failing.
    let onChance = () => {};
    const retry = () => onChance();
    const stopListening = onChanceToRetry(retry);
    running.set(name, { cancel, retry });

    function onProgress(step: Step, fraction: number) {
      if (signal.aborted) throw new Error('Cancelled');
      const now = getState().errands[name];
      const percent = Math.min(100, Math.floor(fraction * 100));
      if (now?.phase !== 'working' || now.step !== step || now.percent !== percent) {
        show({ phase: 'working', step, percent });
      }
    }

    let ending: ErrandState | undefined;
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
