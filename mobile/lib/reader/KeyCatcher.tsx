import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { noteActivity } from '../platform/activity';
import { keyStream } from './keyStream';

const REFOCUS_MS = 200;
/** The field holds whole scans, bank cards' too. */
const UNSEEN = { position: 'absolute', width: 1, height: 1, opacity: 0 } as const;

/** Android tells of a hardware Backspace only if it deletes something. No reader sends this sign. */
const FILLER = '░';
const FILLING = FILLER.repeat(24);

/** Mounted fields, newest last. A sheet is a window of its own, and brings its own. */
const fields: TextInput[] = [];

interface FieldProps {
  onFocus: () => void;
  /** The field holds keys that have been judged, and should be replaced. */
  onSpent: () => void;
}

function CatchingField({ onFocus, onSpent }: FieldProps): ReactElement {
  const input = useRef<TextInput>(null);
  const heard = useRef(FILLING);

  useEffect(() => {
    const field = input.current;
    if (!field) return undefined;
    fields.push(field);
    return () => void fields.splice(fields.indexOf(field), 1);
  }, []);

  useEffect(() => {
    const tend = (): void => {
      const field = input.current;
      if (!field || fields.at(-1) !== field) return;
      const personIsTyping =
        TextInput.State.currentlyFocusedInput() && !fields.some((other) => other.isFocused());
      if (!personIsTyping && !field.isFocused()) field.focus();
      if (heard.current !== FILLING && keyStream.isQuiet()) onSpent();
    };
    tend();
    const timer = setInterval(tend, REFOCUS_MS);
    return () => clearInterval(timer);
  }, [onSpent]);

  // A reader's Tab is not typed: it moves the focus, which must come straight back.
  function onBlur(): void {
    if (fields.at(-1) !== input.current || !keyStream.isInBurst()) return;
    keyStream.terminate('tab');
    input.current?.focus();
  }

  function hear(text: string): void {
    noteActivity();
    // The filler is left out: keys may come on either side of it, or replace it if it was selected.
    const keys = text.replaceAll(FILLER, '').slice(heard.current.replaceAll(FILLER, '').length);
    const erased = keys === '' ? heard.current.length - text.length : 0;
    for (let count = 0; count < erased; count++) keyStream.erase();
    for (const key of keys) keyStream.type(key);
    heard.current = text;
  }

  return (
    <TextInput
      ref={input}
      testID="key-catcher"
      aria-hidden
      caretHidden
      defaultValue={FILLING}
      // With any other, iOS curls the quotes and joins the dashes of a French or Belgian layout.
      keyboardType="ascii-capable"
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={UNSEEN}
      disableKeyboardShortcuts
      onFocus={onFocus}
      onBlur={onBlur}
      onChangeText={hear}
      onSubmitEditing={() => keyStream.terminate('enter') || keyStream.enterAlone()}
    />
  );
}

/**
 * A tablet gives a reader's keys only to a focused field, so an unseen one keeps the focus.
 * Android drops a clear() that lags behind typing, so a used field is replaced instead, and
 * stays until its successor has the focus: no key falls between them.
 */
export function KeyCatcher(): ReactElement {
  const [serials, setSerials] = useState([0]);
  return (
    <>
      {serials.map((serial) => (
        <CatchingField
          key={serial}
          onFocus={() => setSerials((all) => all.filter((other) => other >= serial))}
          onSpent={() => setSerials([serial, serial + 1])}
        />
      ))}
    </>
  );
}
