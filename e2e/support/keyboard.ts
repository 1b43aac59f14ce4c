import { setTimeout as sleep } from 'node:timers/promises';
import type { CDPSession } from '@playwright/test';

const NAMED: Record<string, { key: string; windowsVirtualKeyCode: number; text?: string }> = {
  '\n': { key: 'Enter', windowsVirtualKeyCode: 13, text: '\r' },
  '\t': { key: 'Tab', windowsVirtualKeyCode: 9 },
  ' ': { key: ' ', windowsVirtualKeyCode: 32, text: ' ' },
};

/**
 * Presses keys as hardware does: each carries its own time, and none waits for the page to handle
 * the last. Playwright's keyboard does wait, so a busy machine would make a reader slow.
 */
export async function pressKeys(input: CDPSession, text: string, msPerKey: number) {
  const start = Date.now();
  const handled: Promise<unknown>[] = [];
  for (const [at, character] of [...text].entries()) {
    const time = start + at * msPerKey;
    if (time > Date.now()) await sleep(time - Date.now());
    const key = {
      ...(NAMED[character] ?? { key: character, text: character }),
      timestamp: time / 1000,
    };
    handled.push(
      input.send('Input.dispatchKeyEvent', { ...key, type: 'keyDown' }),
      input.send('Input.dispatchKeyEvent', { ...key, type: 'keyUp', text: undefined }),
    );
  }
  await Promise.all(handled);
}
