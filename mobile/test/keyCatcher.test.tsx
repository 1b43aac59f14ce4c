import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { SignInForm } from '@/components/auth/SignInForm';
import { Touchable } from '@/components/ui';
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
  fireEvent.changeText(field, `${field.props.defaultValue}6035710000000018`);
  fireEvent(field, 'blur');
  release();
  expect(onScan.mock.calls).toMatchObject([[{ text: '6035710000000018', ending: 'tab' }]]);
});

test('a hardware Backspace, which arrives only as shorter text, erases in a fresh field', () => {
  render(<KeyCatcher />);
  const erase = jest.fn();
  const release = keyStream.claim({ current: { field: { erase } } });
  const field = screen.getByTestId('key-catcher', { includeHiddenElements: true });
  fireEvent.changeText(field, field.props.defaultValue.slice(0, -1));
  fireEvent.changeText(field, field.props.defaultValue.slice(0, -3));
  release();
  expect(erase).toHaveBeenCalledTimes(3);
});

test('a key that replaces the selected text erases nothing', () => {
  render(<KeyCatcher />);
  const erase = jest.spyOn(keyStream, 'erase');
  const type = jest.spyOn(keyStream, 'type').mockImplementation(() => {});
  fireEvent.changeText(screen.getByTestId('key-catcher', { includeHiddenElements: true }), '6');
  expect([erase.mock.calls, type.mock.calls]).toEqual([[], [['6']]]);
  for (const spy of [erase, type]) spy.mockRestore();
});

test('a scan is heard as sent, wherever the cursor began', () => {
  render(<KeyCatcher />);
  const onScan = jest.fn();
  const release = keyStream.claim({ current: { onScan } });
  const field = screen.getByTestId('key-catcher', { includeHiddenElements: true });
  const inFrench = `-à"(è&àààààààà&_`;
  expect(field.props.keyboardType).toBe('ascii-capable');
  fireEvent.changeText(field, inFrench + field.props.defaultValue);
  fireEvent(field, 'submitEditing');
  release();
  expect(onScan.mock.calls).toMatchObject([[{ text: inFrench }]]);
});

if (Platform.OS === 'android')
  test('no control hears the click that Enter makes, and TalkBack presses an enabled one', () => {
    const onPress = jest.fn();
    render(<Touchable onPress={onPress} />);
    const activate = () =>
      screen
        .getByRole('button')
        .props.onAccessibilityAction({ nativeEvent: { actionName: 'activate' } });
    expect(screen.getByRole('button').props).toMatchObject({
      accessible: true,
      focusable: false,
      accessibilityActions: [{ name: 'activate' }],
    });
    activate();
    screen.update(<Touchable disabled onPress={onPress} />);
    activate();
    expect(onPress).toHaveBeenCalledTimes(1);
  });
