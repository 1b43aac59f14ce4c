import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { SignInForm } from '@/components/auth/SignInForm';
import { KeyCatcher } from '@/lib/reader/KeyCatcher';
import { keyStream } from '@/lib/reader/keyStream';
import '@/lib/i18n';

let focused;

// As in React Native's TextInputState: `focus()` counts at once, and `autoFocus` does not.
beforeEach(() => {
  focused = null;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockImplementation(() => focused);
  TextInput.prototype.focus.mockImplementation(() => {
    focused = TextInput.prototype.focus.mock.contexts.at(-1);
  });
  TextInput.prototype.isFocused.mockImplementation(function () {
    return focused === this;
  });
});

test('the field that holds a scan takes the focus, and cannot be seen', () => {
  render(<KeyCatcher />);
  expect(focused.props.testID).toBe('key-catcher');
  expect(screen.getByTestId('key-catcher', { includeHiddenElements: true })).toHaveStyle({
    opacity: 0,
    width: 1,
    height: 1,
  });
});

test('a sign-in form that appears with the catcher keeps the focus', () => {
  render(
    <>
      <SignInForm takesFocus />
      <KeyCatcher />
    </>,
  );
  expect(focused.props['aria-label']).toBe('Merchant code');
});

test("a reader's Tab, which arrives as a loss of focus, ends the scan at once", () => {
  render(<KeyCatcher />);
  const onScan = jest.fn();
  const release = keyStream.claim({ current: { onScan } });
  const field = screen.getByTestId('key-catcher', { includeHiddenElements: true });
  fireEvent.changeText(field, '6035710000000018');
  fireEvent(field, 'blur');
  release();
  expect(onScan.mock.calls).toMatchObject([[{ text: '6035710000000018', ending: 'tab' }]]);
});
