import { identityReply, signInReply, signInRequest } from '@giftcards/rules';
import { z } from 'zod';
import { guardedEndpoint, openEndpoint } from '../http/endpoint';
import { describeIdentity } from '../services/auth/identity';
import { endSession } from '../services/auth/sessions';
import { signStaffIn } from '../services/auth/signIn';

export const authRoutes = [
  openEndpoint(
    {
      method: 'POST',
      path: '/auth/sign-in',
      summary: 'Start a 12-hour session for one user on one tablet',
      body: signInRequest,
      reply: signInReply,
    },
    (context, { body }) => context.signInQueue(() => signStaffIn(context, body)),
  ),
  guardedEndpoint(
    {
      method: 'GET',
      path: '/auth/session',
      access: 'staff',
      summary: 'Who is signed in, with their present role and stores',
      reply: identityReply,
    },
    ({ database }, caller) => describeIdentity(database, caller),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/auth/sign-out',
      access: 'staff',
      summary: 'End this session; an open shift stays open',
      reply: z.object({}),
    },
    (context, caller) => endSession(context, caller).then(() => ({})),
  ),
];
