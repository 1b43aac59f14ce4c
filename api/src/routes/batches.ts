import { batchPreviewRequest, batchPreviewSchema, batchRequest } from '@giftcards/rules';
import { batchSchema, batchVoidRequest, batchVoidSchema } from '@giftcards/rules';
import { guardedEndpoint } from '../http/endpoint';
import { describeBatch, previewBatch, sellBatch } from '../services/batches';
import { voidBatch } from '../services/batchVoids';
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
    ({ database }, caller, { body }) => previewBatch(database, caller, body),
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
      summary: 'A batch as it was sold',
      params: idParams,
      reply: batchSchema,
    },
    ({ database }, caller, { params }) => describeBatch(database, caller, params.id),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/batches/:id/void',
      access: 'manager',
      summary: "Void a batch's sales, each under the usual void rules",
      once: true,
      params: idParams,
      body: batchVoidRequest,
      reply: batchVoidSchema,
    },
    (context, caller, { params, body }) => voidBatch(context, caller, params.id, body),
  ),
];
