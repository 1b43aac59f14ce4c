import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const ROOT = path.resolve(__dirname, '../../..');
const PATIENCE = { timeout: 30_000 };

/** Starts the stand-in, whose address the app reads when it is first loaded. */
export async function startServer() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'api/test/standInProcess.ts'], {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [line] = await once(server.stdout, 'data');
  process.env.EXPO_PUBLIC_API_URL = String(line).trim();
  return () => server.kill();
}

export function launchApp() {
  const { renderRouter } = require('expo-router/testing-library');

  renderRouter(path.join(ROOT, 'mobile/app'));
  jest.useRealTimers();
}

export const sees = (text) => waitFor(() => screen.getAllByText(text)[0], PATIENCE);
export const seesField = (label) => waitFor(() => screen.getByLabelText(label), PATIENCE);

export async function tap(name, role = 'button') {
  const control = await waitFor(() => {
    const found = screen.getAllByRole(role, { name }).at(-1);
    expect(found).toBeEnabled();
    return found;
  }, PATIENCE);
  await act(async () => void fireEvent.press(control));
}

export async function keys(text) {
  for (const key of text) await tap(key);
}

/** As a tablet delivers a reader's keys: the focused field's whole text each time, then Enter. */
export async function scan(text) {
  const field = screen.getAllByTestId('key-catcher', { includeHiddenElements: true }).at(-1);
  const before = (field.heard ??= field.props.defaultValue);
  for (let end = 1; end <= text.length; end++)
    fireEvent.changeText(field, before + text.slice(0, end));
  field.heard += text;
  await act(async () => fireEvent(field, 'submitEditing'));
}
