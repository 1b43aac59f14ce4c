// A backup is SQL that psql can run: the schema, the migrations that made it, and the rows.
// `restore` makes the schema by those migrations, and runs only the part that holds the rows.
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { putInPlace } from '../../database/embeddedSync';
import { MIGRATIONS } from '../../database/migrate';
import { withScratchPath } from '../../database/scratchPath';
import { OperatorError } from '../operatorError';
import { schemaScript } from '../schema';
import { inSnapshot } from '../snapshot';
import type { TaskContext } from '../taskContext';
import { rowScript } from './rowScript';

const TITLE = '-- Gift Card Processing backup.';
const OPENING = `${TITLE} Restore it with: giftcards restore THIS_FILE
set client_encoding = 'UTF8';
set standard_conforming_strings = on;
begin;
`;
/** The schema is committed first, as a value added to an enum cannot be used before that. */
const ROWS_BEGIN = '-- The rows\nbegin;\n';
/** Where the rows begin in a backup of release 1.0.0, which has no checksum. */
const FIRST_RELEASE_ROWS_BEGIN = 'delete from hash_keys;\n';
const COMMIT = 'commit;\n';
const MIGRATION_LIST = 'insert into "kysely_migration" ';

/** A whole ledger: the last migration that it had run, and the statements that fill that schema. */
export interface LedgerRows {
  migration: string;
  statements: AsyncIterable<string>;
}

function closingOf(checksum: string): string {
  return `-- SHA-256 of the rows: ${checksum}\n${COMMIT}`;
}

async function* backupScript(snapshot: TaskContext): AsyncGenerator<string> {
  yield `${OPENING}${await schemaScript()}${COMMIT}${ROWS_BEGIN}`;
  const now = new Date().toISOString();
  const ran = Object.keys(MIGRATIONS).map((name) => `('${name}', '${now}')`);
  const migrations = `${MIGRATION_LIST}values\n${ran.join(',\n')};\n`;
  const hash = createHash('sha256').update(migrations);
  yield migrations;
  for await (const statement of rowScript(snapshot)) {
    hash.update(statement);
    yield statement;
  }
  yield closingOf(hash.digest('hex'));
}

/** `file` is an absolute path. It appears only when the backup is whole and on disk. */
export async function writeBackup(context: TaskContext, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists. A backup never replaces a file.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  await withScratchPath(`${file}.${process.pid}.partial`, async (draft) => {
    await inSnapshot(context.database, (database) =>
      writeFile(draft, backupScript({ ...context, database }), { mode: 0o600, flag: 'wx' }),
    );
    putInPlace(draft, file);
  });
}

function refusal(file: string, fault: string): OperatorError {
  return new OperatorError(`${file} ${fault}. Nothing was changed.`);
}

/** The statements that fill the schema. Throws at the end unless the file was whole. */
async function* statementsIn(file: string): AsyncGenerator<string> {
  const hash = createHash('sha256');
  let [opening, statement, unended] = ['', '', ''];
  let [quotes, closed] = [0, false];
  for await (const chunk of createReadStream(file, { encoding: 'utf8', highWaterMark: 2 ** 20 })) {
    if (!opening && !unended && !chunk.startsWith(TITLE)) break;
    const pieces = (unended + chunk).split(';\n');
    unended = pieces.pop() ?? '';
    for (const piece of pieces.map((each) => `${each};\n`)) {
      if (![ROWS_BEGIN, FIRST_RELEASE_ROWS_BEGIN].includes(opening)) {
        opening = piece;
        if (piece === FIRST_RELEASE_ROWS_BEGIN) yield piece;
        continue;
      }
      if (closed) throw refusal(file, 'goes on after its end, so it has been changed');
      statement += piece;
      // A quote inside a value is written twice, so an odd count means that a value is still open.
      quotes += piece.split("'").length - 1;
      if (quotes % 2 === 1) continue;
      closed = statement.endsWith(COMMIT);
      if (!closed) {
        hash.update(statement);
        yield statement;
      } else if (statement !== (opening === ROWS_BEGIN ? closingOf(hash.digest('hex')) : COMMIT)) {
        throw refusal(file, 'has been changed or damaged since it was written');
      }
      statement = '';
    }
  }
  if (!opening) throw refusal(file, 'is not a file as giftcards backup writes it');
  if (!closed) throw refusal(file, 'is cut short or damaged. Copy it again, or use another backup');
}

/** Reads the file through, so that a bad one is refused before any database is touched. */
export async function readBackup(file: string): Promise<LedgerRows> {
  let migrations: string[] = [];
  for await (const statement of statementsIn(file)) {
    if (statement.startsWith(MIGRATION_LIST))
      migrations = statement.match(/(?<=^\(')[^']+/gm) ?? [];
  }
  const migration = migrations.sort().at(-1);
  if (!migration || !(migration in MIGRATIONS)) {
    throw refusal(file, 'was written by a newer release. Install that release');
  }
  async function* statements(): AsyncGenerator<string> {
    for await (const each of statementsIn(file))
      if (!each.startsWith('insert into "kysely_')) yield each;
  }
  return { migration, statements: statements() };
}
