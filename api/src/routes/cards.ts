import { accountsQuery, accountsReply, cardNumberField, cardReply } from '@giftcards/rules';
import { z } from 'zod';
import { guardedEndpoint } from '../http/endpoint';
import { describeCard, findAccounts } from '../services/cards/cardLookups';

export const cardRoutes = [
  guardedEndpoint(
    {
      method: 'GET',
      path: '/cards/:number',
      access: 'staff',
      summary: 'A card with its latest transactions and visits',
      params: z.object({ number: cardNumberField }),
      reply: cardReply,
    },
    (context, caller, { params }) => describeCard(context, caller, params.number),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/accounts',
      access: 'staff',
      summary: 'The guest accounts of a phone number, with their cards',
      query: accountsQuery,
      reply: accountsReply,
    },
    async (context, caller, { query }) => ({
      accounts: await findAccounts(context, caller, query.phone),
    }),
  ),
];
