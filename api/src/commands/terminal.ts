import { pipeline } from 'node:stream/promises';

const PROGRESS_EVERY_MS = 1000;

let lastProgress = { subject: '', at: 0 };

/** Results go to standard output, so that they can be piped. */
export function say(...lines: string[]): void {
  console.log(lines.join('\n'));
}

/** For what must not be lost: fails unless the lines were written. */
export function sayForSure(lines: string[]): Promise<void> {
  return new Promise((resolve, reject) =>
    process.stdout.write(`${lines.join('\n')}\n`, (error) => (error ? reject(error) : resolve())),
  );
}

/** For a long result, which is made no faster than it is read. */
export async function pour(text: Iterable<string> | AsyncIterable<string>): Promise<void> {
  await pipeline(text, process.stdout, { end: false }).catch((error: NodeJS.ErrnoException) => {
    // `onLostOutput` has already heard of a failed write.
    if (error.syscall !== 'write') throw error;
  });
}

/** Unheard, a failed write would crash the command or, through `console.log`, pass for success. */
export function onLostOutput(report: (error: Error) => void): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader that has seen enough, as `head` does, closes the pipe.
    if (error.code !== 'EPIPE') report(error);
  });
}

/** Exiting sooner would cut short what a slow reader has yet to take. */
export async function outputWritten(): Promise<void> {
  for (const stream of [process.stdout, process.stderr]) {
    await new Promise((resolve) => stream.write('', resolve));
  }
}

/** Notes go to standard error. Those that differ only after a colon show once a second. */
export function progress(note: string): void {
  const [subject = ''] = note.split(': ');
  if (subject === lastProgress.subject && Date.now() < lastProgress.at + PROGRESS_EVERY_MS) return;
  lastProgress = { subject, at: Date.now() };
  console.error(`${note}…`);
}

/** Indented lines with their columns lined up. */
export function aligned(rows: string[][]): string[] {
  const widthOf = (column: number): number =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0));
  const widths = rows[0]?.map((_, column) => widthOf(column)) ?? [];
  return rows.map((row) =>
    `  ${row.map((cell, at) => cell.padEnd(widths[at] ?? 0)).join('   ')}`.trimEnd(),
  );
}
