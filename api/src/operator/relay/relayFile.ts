import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** How to reach the server that holds a data folder. */
export interface Relay {
  port: number;
  secret: string;
  version: string;
}

function relayFile(folder: string): string {
  return join(folder, 'server.json');
}

/** Call on taking the folder: a file that is there was left by a server that crashed. */
export function forgetRelay(folder: string): void {
  rmSync(relayFile(folder), { force: true });
}

export function findRelay(folder: string): Relay | null {
  try {
    return JSON.parse(readFileSync(relayFile(folder), 'utf8'));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function publishRelay(folder: string, relay: Relay): void {
  const draft = `${relayFile(folder)}.new`;
  writeFileSync(draft, JSON.stringify(relay), { mode: 0o600 });
  renameSync(draft, relayFile(folder));
}
