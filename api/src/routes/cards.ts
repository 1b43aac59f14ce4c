import { accountsQuery, accountsReply, cardNumberField, cardReply } from '@giftcards/rules';
import { activityPageReply, cardSchema, pageQuery, phoneLinkRequest } from '@giftcards/rules';
import { z } from 'zod';
import { guardedEndpoint } from '../http/endpoint';
import { describeCard, findAccounts, listCardTransactions } from '../services/cards/cardLookups';
import { linkPhone } from '../services/cards/phoneLinks';

const cardParams = z.object({ number: cardNumberField });

export const cardRoutes = [
  guardedEndpoint(
    {
      method: 'GET',
      path: '/cards/:number',
      access: 'staff',
      summary: 'A card with its latest transactions and visits',
      params: cardParams,
      reply: cardReply,
    },
    (context, caller, { params }) => describeCard(context, caller, params.number),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/cards/:number/transactions',
      access: 'staff',
      summary: "A page of a card's transactions at every store, newest first",
      params: cardParams,
      query: pageQuery,
      reply: activityPageReply,
    },
    (context, caller, { params, query }) =>
      listCardTransactions(context, caller, params.number, query.cursor),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/cards/:number/phone',
      access: 'staff',
      summary: "Link, change or remove a card's phone number",
      once: true,
      params: cardParams,
      body: phoneLinkRequest,
      reply: cardSchema,
    },
    (context, caller, { params, body }) => linkPhone(context, caller, params.number, body),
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
