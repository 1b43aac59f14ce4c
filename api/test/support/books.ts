import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { adjustCard } from '../../src/operator/adjustCard';
import { exportCsv, type ExportRequest } from '../../src/operator/reports/exports/exportCsv';
import { salesReport } from '../../src/operator/reports/salesReport';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import type { StandIn } from '../standIn';

export const records = (csv: string) =>
  parse<Record<string, string>>(csv, { bom: true, columns: true });

/** The operator's commands for one merchant, in this process and by the server's clock. */
export function booksOf(server: StandIn, merchantCode: string) {
  const context = { database: server.database, clock: server.now, onProgress: () => {} };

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
    import: server.importCards.bind(null, merchantCode),
  };
}
