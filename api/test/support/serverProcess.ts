import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI_SOURCE = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

export interface Launch {
  location: { url: string } | { folder: string };
  /** A built command; by default the source runs, through tsx. */
  bundle?: string;
}

/** Starts `giftcards` on the given database alone, whatever this process's environment names. */
export function spawnGiftcards({ location, bundle }: Launch, args: string[]) {
  const command = bundle ? [bundle] : ['--import', import.meta.resolve('tsx'), CLI_SOURCE];
  const env = {
    ...process.env,
    DATABASE_URL: 'url' in location ? location.url : undefined,
    GIFTCARDS_DATA: 'folder' in location ? location.folder : undefined,
  };
  const child = spawn(process.execPath, [...command, ...args], { env, stdio: 'pipe' });
  const stopWithUs = () => child.kill('SIGKILL');
  process.once('exit', stopWithUs);
  let tail = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (tail = tail.slice(-4000) + chunk.toString()));
  }
  const ended = once(child, 'close').then(() => void process.off('exit', stopWithUs));
  return { child, ended, output: () => tail };
}

/** Runs a command to its end, and returns the end of its output. A failure is thrown. */
export async function runGiftcards(launch: Launch, args: string[]) {
  const { child, ended, output } = spawnGiftcards(launch, args);
  await ended;
  if (child.exitCode !== 0) throw new Error(`giftcards ${args[0]} failed:\n${output()}`);
  return output();
}

/** A real `giftcards serve` on loopback. */
export async function startServerProcess(launch: Launch, port = 0) {
  const { child, ended, output } = spawnGiftcards(launch, ['serve', '--port', String(port)]);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function lookForAddress() {
      const address = /Serving (http:\/\/[\d.:]+)/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', lookForAddress);
      resolve(address);
    });
    void ended.then(() => reject(new Error(`giftcards serve ended:\n${output()}`)));
  });
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url, pid: child.pid!, output, stop };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
