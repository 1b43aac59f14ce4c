import { clientRefField, settleReply, transactionPageQuery } from '@giftcards/rules';
import { transactionPageReply, transactionReply } from '@giftcards/rules';
import { transactionRequest, transactionSchema } from '@giftcards/rules';
import { z } from 'zod';
import { guardedEndpoint } from '../http/endpoint';
import { settleRequest } from '../services/ledger/storedResults';
import { listTransactions } from '../services/ledger/history';
import { describeTransaction, findByReference } from '../services/ledger/transactionReads';
import { postTransaction } from '../services/ledger/transactions';
import { idParams } from './params';

export const transactionRoutes = [
  guardedEndpoint(
    {
      method: 'POST',
      path: '/transactions',
      access: 'staff',
      summary: 'Book a transaction of any type',
      once: true,
      body: transactionRequest,
      reply: transactionSchema,
    },
    (context, caller, { body }) => postTransaction(context, caller, body),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/transactions',
      access: 'staff',
      summary: "A page of a shift's transactions, newest first, or those with a reference",
      query: transactionPageQuery,
      reply: transactionPageReply,
    },
    (context, caller, { query }) =>
      query.reference
        ? findByReference(context, caller, query.reference)
        : listTransactions(context.database, caller, query),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/transactions/:id',
      access: 'staff',
      summary: 'A transaction, and whether it can be voided or refunded here now',
      params: idParams,
      reply: transactionReply,
    },
    (context, caller, { params }) => describeTransaction(context, caller, params.id),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/requests/:clientRef/settle',
      access: 'staff',
      summary: "Return a write's first result, or cancel the write for good",
      params: z.object({ clientRef: clientRefField }),
      reply: settleReply,
    },
    (context, { merchantId, userId }, { params }) =>
      settleRequest(context, { merchantId, userId, ...params }),
  ),
];
