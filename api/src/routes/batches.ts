import {
  batchPreviewRequest,
  batchPreviewSchema,
  batchReply,
  batchRequest,
} from '@giftcards/rules';
import { batchSchema, batchVoidRequest, batchVoidSchema } from '@giftcards/rules';
import { guardedEndpoint } from '../http/endpoint';
import { previewBatch, sellBatch } from '../services/ledger/batches';
import { describeBatch, describeBatchVoid } from '../services/ledger/batchReads';
import { voidBatch } from '../services/ledger/batchVoids';
import { idParams } from './params';

export const batchRoutes = [
  guardedEndpoint(
    {
      method: 'POST',
      path: '/batches/preview',
      access: 'staff',
      summary: 'What a bulk sale would do; changes nothing',
      body: batchPreviewRequest,
      reply: batchPreviewSchema,
    },
    (context, caller, { body }) => previewBatch(context, caller, body),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/batches',
      access: 'staff',
      summary: 'Sell up to 500 cards, each succeeding or failing on its own',
      once: true,
      body: batchRequest,
      reply: batchSchema,
    },
    (context, caller, { body }) => sellBatch(context, caller, body),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/batches/:id',
      access: 'staff',
      summary: 'A batch as it was sold, and what has become of its cards',
      params: idParams,
      reply: batchReply,
    },
    ({ database }, caller, { params }) => describeBatch(database, caller, params.id),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/batches/:id/void',
      access: 'approved',
      summary: "Void a batch's sales, each under the usual void rules",
      once: true,
      params: idParams,
      body: batchVoidRequest,
      reply: batchVoidSchema,
    },
    (context, caller, { params, body }) => voidBatch(context, caller, params.id, body),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/batch-voids/:id',
      access: 'staff',
      summary: "A batch's void, by the id of any of the voids that it booked",
      params: idParams,
      reply: batchVoidSchema,
    },
    ({ database }, caller, { params }) => describeBatchVoid(database, caller, params.id),
  ),
];
