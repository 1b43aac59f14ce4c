import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { getRandomValues } from 'expo-crypto';
import { v4, v7 } from 'uuid';
import { vaults } from './vault';

/** Neither Hermes nor a plain-HTTP page has `crypto.randomUUID`. */
const randomBytes = (): Uint8Array => getRandomValues(new Uint8Array(16));

/** Its leading time keeps the server's newest stored results together in their index. */
export function mintClientRef(): string {
  return v7({ random: randomBytes() });
}

async function readOrMint(key: string): Promise<string> {
  const kept = await vaults.device.read(key);
  if (kept !== null) return kept;
  const minted = v4({ random: randomBytes() });
  await vaults.device.write(key, minted);
  return minted;
}

const KEYS = ['device.id', 'device.salt'] as const;

let device = { id: '', salt: '' };

export async function loadDevice(): Promise<void> {
  const [id, salt] = await Promise.all([readOrMint(KEYS[0]), readOrMint(KEYS[1])]);
  device = { id, salt };
}

export function forgetDevice(): Promise<unknown> {
  return Promise.all(KEYS.map(vaults.device.remove));
}

/** This tablet's name to the server. Its open shift hangs on it, so only a reinstall clears it. */
export function deviceId(): string {
  return device.id;
}

/** Stands for a secret, such as a card number, in ordinary storage. */
export function fingerprint(secret: string): string {
  return bytesToHex(sha256(device.salt + secret));
}
