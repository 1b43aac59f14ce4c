import { approversReply, emptyReply, storeQuery, tabletNameRequest } from '@giftcards/rules';
import { tabletSchema, tabletsReply } from '@giftcards/rules';
import { guardedEndpoint } from '../http/endpoint';
import { listApprovers } from '../services/auth/approvals';
import { listTablets, renameTablet, signTabletOut } from '../services/auth/storeTablets';
import { idParams } from './params';

export const staffRoutes = [
  guardedEndpoint(
    {
      method: 'GET',
      path: '/approvers',
      access: 'staff',
      summary: 'The managers who can approve a write at a store',
      query: storeQuery,
      reply: approversReply,
    },
    async ({ database }, caller, { query }) => ({
      approvers: await listApprovers(database, caller, query.storeId),
    }),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/tablets',
      access: 'manager',
      summary: "A store's tablets, with who is signed in on each",
      query: storeQuery,
      reply: tabletsReply,
    },
    async (context, caller, { query }) => ({
      tablets: await listTablets(context, caller, query.storeId),
    }),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/tablets/:id/name',
      access: 'manager',
      summary: 'Rename a tablet',
      params: idParams,
      body: tabletNameRequest,
      reply: tabletSchema,
    },
    (context, caller, { params, body }) => renameTablet(context, caller, params.id, body.name),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/tablets/:id/sign-out',
      access: 'manager',
      summary: 'End every session on a tablet; its open shift stays open',
      params: idParams,
      reply: emptyReply,
    },
    (context, caller, { params }) => signTabletOut(context, caller, params.id).then(() => ({})),
  ),
];
