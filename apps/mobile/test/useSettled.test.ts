import { act, renderHook } from '@testing-library/react-native';

import { useSettled } from '../src/hooks/useSettled';

test('a settled value skips quick keys, and follows once they stop', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useSettled, { initialProps: '3' });
  for (const typed of ['35', '356', '3567']) {
    rerender(typed);
    act(() => jest.advanceTimersByTime(200));
    expect(result.current).toBe('3');
  }
  act(() => jest.advanceTimersByTime(50));
  expect(result.current).toBe('3567');
});
