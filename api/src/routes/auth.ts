import { emptyReply, identityReply, passwordRequest, pinRequest } from '@giftcards/rules';
import { signInReply, signInRequest, unlockRequest } from '@giftcards/rules';
import { guardedEndpoint, openEndpoint } from '../http/endpoint';
import { describeIdentity } from '../services/auth/identity';
import { lockSession, unlockSession } from '../services/auth/locks';
import { setOwnPassword, setPin } from '../services/auth/ownSecrets';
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
      access: 'locked',
      summary: 'End this session; an open shift stays open',
      reply: emptyReply,
    },
    (context, caller) => endSession(context, caller).then(() => ({})),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/auth/lock',
      access: 'locked',
      summary: 'Lock this session, which then serves only to unlock or sign out',
      reply: emptyReply,
    },
    (context, caller) => lockSession(context, caller).then(() => ({})),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/auth/unlock',
      access: 'locked',
      summary: "Unlock this session with its user's PIN or password",
      body: unlockRequest,
      reply: identityReply,
    },
    (context, caller, { body }) => context.secretQueue(() => unlockSession(context, caller, body)),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/auth/pin',
      access: 'staff',
      summary: "Choose the user's PIN",
      body: pinRequest,
      reply: emptyReply,
    },
    (context, caller, { body }) =>
      context.secretQueue(() => setPin(context, caller, body)).then(() => ({})),
  ),
  guardedEndpoint(
    {
      method: 'POST',
      path: '/auth/password',
      access: 'staff',
      summary: "Change the user's password, and end their other sessions",
      body: passwordRequest,
      reply: emptyReply,
    },
    (context, caller, { body }) =>
      context.secretQueue(() => setOwnPassword(context, caller, body)).then(() => ({})),
  ),
];
