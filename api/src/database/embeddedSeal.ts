// A copy of an open database mixes files from different moments, and can start without a word and
// with money missing. So the database keeps a seal, which says which file on disk it was written
// as and, once the database is closed, what all the other files hold.
import fs from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { FolderError } from './embeddedLock';
import { putInPlace } from './embeddedSync';

interface Seal {
  identity: string;
  /** Null while the database is open, and after a crash. */
  checksum: number | null;
}

/** Renaming a file or changing its owner keeps this; no way of copying it does. */
function identityOf(file: string): string {
  const { ino, birthtimeNs } = fs.statSync(file, { bigint: true });
  return `${ino} ${birthtimeNs}`;
}

async function checksumOf(cluster: string): Promise<number> {
  let sum = 0;
  for (const name of fs.readdirSync(cluster, { recursive: true, encoding: 'utf8' }).sort()) {
    const file = join(cluster, name);
    // File managers leave hidden files in what they copy.
    if (/^seal|(^|[\\/])\./.test(name) || !fs.statSync(file).isFile()) continue;
    for await (const chunk of fs.createReadStream(file, { highWaterMark: 2 ** 20 })) {
      sum = crc32(chunk, sum);
    }
  }
  return sum;
}

export async function writeSeal(cluster: string, state: 'open' | 'closed'): Promise<void> {
  const checksum = state === 'closed' ? await checksumOf(cluster) : null;
  const draft = join(cluster, 'seal.new');
  fs.writeFileSync(draft, '');
  fs.writeFileSync(draft, JSON.stringify({ identity: identityOf(draft), checksum } satisfies Seal));
  putInPlace(draft, join(cluster, 'seal'));
}

export async function refuseIfTorn(cluster: string): Promise<void> {
  const file = join(cluster, 'seal');
  if (!fs.existsSync(file)) return;
  const { identity, checksum }: Seal = JSON.parse(fs.readFileSync(file, 'utf8'));
  if (identity === identityOf(file)) return;
  if (checksum !== null && checksum === (await checksumOf(cluster))) return;
  const fault = checksum === null ? 'was copied while it was open' : 'is not a complete copy';
  throw new FolderError(
    `The database in ${cluster} ${fault}, so money may be missing from it. Use the original, or restore a backup. If it was copied whole after a crash, with no server running, delete ${file}.`,
  );
}
