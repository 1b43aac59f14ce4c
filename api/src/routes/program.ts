import { programSchema, storesReply } from '@giftcards/rules';
import { guardedEndpoint } from '../http/endpoint';
import { listOwnStores } from '../services/auth/identity';
import { describeProgram } from '../services/program/program';

export const programRoutes = [
  guardedEndpoint(
    {
      method: 'GET',
      path: '/stores',
      access: 'staff',
      summary: "The user's stores, inactive ones included",
      reply: storesReply,
    },
    async ({ database }, caller) => ({ stores: await listOwnStores(database, caller) }),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/program',
      access: 'staff',
      summary: "The merchant's limits, card prefixes, active rewards and products",
      reply: programSchema,
    },
    ({ database }, caller) => describeProgram(database, caller.merchantId),
  ),
];
