import { closeShiftRequest, currentShiftReply, openShiftRequest } from '@giftcards/rules';
import { shiftPageQuery, shiftPageReply, shiftSchema } from '@giftcards/rules';
import { dateField, storeDayReply } from '@giftcards/rules';
import { guardedEndpoint } from '../http/endpoint';
import { describeCurrentShift, describeShift, listShifts } from '../services/shifts/shiftReads';
import { closeShift, openShift } from '../services/shifts/shiftWrites';
import { describeStoreDay } from '../services/shifts/storeDay';
import { idParams } from './params';

export const shiftRoutes = [
  guardedEndpoint(
    {
      method: 'POST',
      path: '/shifts/open',
      access: 'staff',
      summary: 'Open a shift on this tablet',
      once: true,
      body: openShiftRequest,
      reply: shiftSchema,
    },
    (context, caller, { body }) => openShift(context, caller, body),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/shifts/current',
      access: 'staff',
      summary: "This tablet's open shift with its running totals, or null",
      reply: currentShiftReply,
    },
    async ({ database }, caller) => ({ shift: await describeCurrentShift(database, caller) }),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/shifts',
      access: 'manager',
      summary: "A page of a store's shifts: open ones first, then newest first",
      query: shiftPageQuery,
      reply: shiftPageReply,
    },
    ({ database }, caller, { query }) => listShifts(database, caller, query),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/shifts/:id',
      access: 'staff',
      summary: 'A shift with its totals',
      params: idParams,
      reply: shiftSchema,
    },
    ({ database }, caller, { params }) => describeShift(database, caller, params.id),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/shifts/:id/close',
      access: 'approved',
      summary: 'Reconcile and close a shift, from any tablet',
      once: true,
      params: idParams,
      body: closeShiftRequest,
      reply: shiftSchema,
    },
    (context, caller, { params, body }) => closeShift(context, caller, params.id, body),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/stores/:id/days/:date',
      access: 'manager',
      summary: "What was booked at a store on one day of its calendar, and that day's shifts",
      params: idParams.extend({ date: dateField }),
      reply: storeDayReply,
    },
    (context, caller, { params }) => describeStoreDay(context, caller, params),
  ),
];
