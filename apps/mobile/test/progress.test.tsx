import { render, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { Progress } from '@parchi/widgets';

test('a progress bar empties when the next step starts from nothing', () => {
  // The bar is moved on the native side, so its value never shows in a style.
  const move = jest.spyOn(Animated.Value.prototype, 'setValue');
  render(<Progress label="Checking" fraction={0.5} />);
  expect(move).toHaveBeenLastCalledWith(0.5);
  screen.rerender(<Progress label="Restoring" fraction={0} />);
  expect(move).toHaveBeenLastCalledWith(expect.closeTo(0));
});
