import { configureStore } from '@reduxjs/toolkit';

import { BackendError } from '@parchi/backend';

import { dropServerTask, runServerTask, serverTasksSlice } from '../../src/store/server/serverTasks';

jest.mock('../../src/device/connection', () => ({ onChanceToRetry: () => () => {} }));

let store;
beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  store = configureStore({ reducer: { serverTasks: serverTasksSlice.reducer } });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function secondsOfTries(failures, onTry = (_task) => {}) {
  const seconds = [];
  const finished = store.dispatch(
    runServerTask('backup', async (task) => {
      onTry(task);
      if (seconds.push(Date.now() / 1000) <= failures) throw new BackendError('unreachable');
      return 'done';
    }),
  );
  await jest.runAllTimersAsync();
  expect([await finished, store.getState().serverTasks.backup]).toEqual(['done', undefined]);
  return seconds;
}

test('with no news of the network, a task tries again ever less often, and at least twice a minute', async () => {
  expect(await secondsOfTries(6)).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

test('a transfer that gets further at each try is tried again soon, since it goes on from there', async () => {
  expect(await secondsOfTries(6, (task) => task.onProgress('uploading', 0.5))).toEqual([0, 2, 4, 6, 8, 10, 12]);
});

test('a task that is cancelled while it waits is not tried again', async () => {
  const work = jest.fn().mockRejectedValue(new BackendError('sign_in_page'));
  const finished = store.dispatch(runServerTask('payment', work));
  await jest.advanceTimersByTimeAsync(1000);
  expect(store.getState().serverTasks.payment).toEqual({ phase: 'offline', message: expect.stringMatching(/sign in/) });
  store.dispatch(dropServerTask('payment'));
  await jest.runAllTimersAsync();
  expect([await finished, work.mock.calls.length, store.getState().serverTasks.payment]).toEqual([
    undefined,
    1,
    undefined,
  ]);
});

test('progress is shown twice a second, and a new step at once', async () => {
  const shown = [];
  store.subscribe(() => shown.push(store.getState().serverTasks.backup));
  await store.dispatch(
    runServerTask('backup', async ({ onProgress }) => {
      for (let percent = 0; percent < 12; percent++) {
        onProgress('encrypting', (percent + 0.5) / 100);
        jest.advanceTimersByTime(100);
      }
      onProgress('uploading', 0);
    }),
  );
  expect(shown.map((task) => task && `${task.step} ${task.percent}`)).toEqual([
    'connecting 0',
    'encrypting 0',
    'encrypting 5',
    'encrypting 10',
    'uploading 0',
    undefined,
  ]);
});
