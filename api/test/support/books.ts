import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { afterAll } from 'vitest';
import { adjustCard } from '../../src/operator/adjustCard';
import { importBalances, type ImportRequest } from '../../src/operator/import/importBalances';
import { tasksOn } from '../../src/operator/relay/tasks';
import { exportCsv, type ExportRequest } from '../../src/operator/reports/exports/exportCsv';
import { salesReport } from '../../src/operator/reports/salesReport';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import type { StandIn } from '../standIn';

const folder = mkdtempSync(join(tmpdir(), 'giftcards-books-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function saved(content: string | Uint8Array) {
  const fileName = join(folder, `${crypto.randomUUID()}.csv`);
  writeFileSync(fileName, content);
  return fileName;
}

export const records = (csv: string) =>
  parse<Record<string, string>>(csv, { bom: true, columns: true });

/** The operator's commands for one merchant, in this process and by the server's clock. */
export function booksOf(
  { database, now }: Pick<StandIn, 'database' | 'now'>,
  merchantCode: string,
) {
  const context = { database, clock: now, onProgress: () => {} };

  async function csv(kind: ExportRequest['kind'], options: Partial<ExportRequest> = {}) {
    let all = '';
    await exportCsv(context, { merchantCode, kind, ...options }, async (pages) => {
      all = await text(pages);
    });
    return all;
  }

  return {
    csv,
    export: (...args: Parameters<typeof csv>) => csv(...args).then(records),
    report: (from: string, to: string) =>
      salesReport(context, { merchantCode, from, to }).then(records),
    adjust: (cardNumber: string, amount: number, points = 0, reason = 'Goodwill') =>
      adjustCard(context, { cardNumber, amount, points, reason }),
    differences: async () => (await verifyLedger(context)).differences,

    /** What it printed. `run` can step in between its tasks. */
    async import(content: string, options: Partial<ImportRequest> = {}, run = tasksOn(context)) {
      const said: string[] = [];
      const request = {
        merchantCode,
        fileName: saved(content),
        columns: {},
        states: [],
        ...options,
      };
      await importBalances(run, request, { ...context, say: (...lines) => said.push(...lines) });
      return said.join('\n');
    },
  };
}
