import { clientRefField, settleReply, transactionPageQuery } from '@giftcards/rules';
import { transactionPageReply, transactionReply } from '@giftcards/rules';
import { transactionRequest, transactionSchema } from '@giftcards/rules';
import { z } from 'zod';
import { guardedEndpoint, selfGuardingEndpoint } from '../http/endpoint';
import { settleRequest } from '../services/firstResults';
import { describeTransaction, listTransactions } from '../services/history';
import { idParams } from './params';

export const transactionRoutes = [
  selfGuardingEndpoint(
    {
      method: 'POST',
      path: '/transactions',
      access: 'staff',
      summary: 'Sell, load, redeem, record a visit, redeem a reward, or void',
      once: true,
      body: transactionRequest,
      reply: transactionSchema,
    },
    ({ bookingQueue }, token, { body }) => bookingQueue(token, body),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/transactions',
      access: 'staff',
      summary: "A page of a shift's transactions, newest first",
      query: transactionPageQuery,
      reply: transactionPageReply,
    },
    ({ database }, caller, { query }) => listTransactions(database, caller, query),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/transactions/:id',
      access: 'staff',
      summary: 'A transaction, and whether this user can void it now',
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
    (context, { merchantId }, { params }) => settleRequest(context, { merchantId, ...params }),
  ),
];
