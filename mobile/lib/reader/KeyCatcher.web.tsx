import { noteActivity } from '../platform/activity';
import { stampKey } from './keyClock';
import { keyStream } from './keyStream';
import { admitTap } from './tapGuard';

const TERMINATORS: Record<string, 'enter' | 'tab' | undefined> = { Enter: 'enter', Tab: 'tab' };

/** How a `CommitButton` says that it takes Ctrl+Enter, and no key that a reader can send. */
const COMMITS = '[data-commits]';
const CONTROLS = 'button, [role=tab], [role=radio]';

function inTextField(event: Event): boolean {
  return event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
}

/** The character that a key stands for in a scan; null for keys that belong to the browser. */
function characterOf(event: KeyboardEvent, inBurst: boolean): string | null {
  // On some layouts a track's separator falls on a dead key.
  if (event.key === 'Dead') return '´';
  if (event.key.length > 1 || event.metaKey) return null;
  // Readers send control characters as Ctrl with a key; Ctrl with Alt is AltGr on Windows.
  if (event.ctrlKey && !event.altKey) {
    return inBurst ? String.fromCharCode(event.key.toUpperCase().charCodeAt(0) & 0x1f) : null;
  }
  return event.key === ' ' && !inBurst ? null : event.key;
}

/** Presses the button with the focus, or else the main one in front, as a tap would. */
function commit(): void {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const button =
    document.activeElement?.closest(COMMITS) ?? front.querySelector('[data-commits=main]');
  if (button instanceof HTMLElement) button.click();
}

/** Returns whether the key was taken, and so must not reach the browser. */
function route(event: KeyboardEvent): boolean {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
    // Pressed twice or held down, it is one tap, as a finger's would be.
    if (!event.repeat && admitTap({ x: 0, y: 0, at: event.timeStamp })) keyStream.afterKeys(commit);
    return true;
  }
  if (inTextField(event)) return false;
  const terminator = TERMINATORS[event.key];
  if (terminator && keyStream.terminate(terminator)) return true;
  const focused = event.target instanceof Element ? event.target.closest(CONTROLS) : null;
  const presses = terminator === 'enter' || (event.key === ' ' && keyStream.isQuiet());
  if (presses && (focused ? focused.matches(COMMITS) : terminator)) {
    keyStream.enterAlone();
    return true;
  }
  if (event.key === 'Backspace') {
    keyStream.erase();
    return true;
  }
  const character = characterOf(event, !keyStream.isQuiet());
  if (character === null) return false;
  // Otherwise a later Enter would press whichever button was last touched.
  if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  keyStream.type(character);
  return true;
}

let keyTaken = false;

function swallow(event: Event): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}

// Listening in the capture phase keeps a scan's keys from ever reaching a focused button.
window.addEventListener(
  'keydown',
  (event) => {
    noteActivity();
    stampKey(event.timeStamp);
    keyTaken = route(event);
    if (keyTaken) swallow(event);
  },
  true,
);
window.addEventListener(
  'keyup',
  (event) => {
    stampKey(null);
    if (keyTaken) swallow(event);
  },
  true,
);
window.addEventListener('paste', (event) => {
  if (!inTextField(event)) keyStream.paste(event.clipboardData?.getData('text') ?? '');
});

/** The web hears keys on the window, so there is nothing to draw. */
export function KeyCatcher(): null {
  return null;
}
