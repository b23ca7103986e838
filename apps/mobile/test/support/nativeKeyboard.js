// The library's own stand-in, with a keyboard that a test can raise and the one method that its scroll view lacks.
const { createElement, useImperativeHandle } = require('react');
const { ScrollView } = require('react-native');
const library = require('react-native-keyboard-controller/jest');

const keyboard = { isVisible: false, height: 0 };
const assureFocusedInputVisible = jest.fn();

function KeyboardAwareScrollView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ scrollTo: () => undefined, assureFocusedInputVisible }));
  return createElement(ScrollView, props);
}

module.exports = {
  ...library,
  KeyboardAwareScrollView,
  useKeyboardState: (select = (state) => state) => select(keyboard),
  keyboard,
  assureFocusedInputVisible,
};
