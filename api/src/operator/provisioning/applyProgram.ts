import { foldCode, passesLuhn } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { hashPassword } from '../../services/auth/passwords';
import { refuseIfAny, type Problem } from '../operatorError';
import { tasksOn, type RunTask } from '../relay/tasks';
import { inBatches } from './applyEntries';
import type { GuestBatch } from './applyGuests';
import { generatePassword } from './generatedPassword';
import { checkProgram, spanOf, spansOverlap, type Program } from './programFileChecks';
import type { ProgramFile } from './programFileSchema';

export interface AppliedProgram {
  changes: string[];
  staffLeftOut: string[];
}

export type Login = [userCode: string, password: string];

async function refuseUnknownCards(
  run: RunTask,
  merchantId: string,
  program: Program,
): Promise<void> {
  const spans = program.cardRanges.map(spanOf);
  const message = "is in none of this merchant's card ranges";
  let at = 0;
  for (const batch of program.guests) {
    const outsideTheFile = new Map<string, Problem['path']>();
    for (const { cardNumbers } of JSON.parse(batch) as ProgramFile['guests']) {
      for (const [nth, first] of cardNumbers.entries()) {
        const isInRange = spans.some((span) => spansOverlap(span, { first, last: first }));
        if (isInRange && passesLuhn(first)) continue;
        outsideTheFile.set(first, ['guests', at, 'cardNumbers', nth]);
      }
      at++;
    }
    for (const numbers of inBatches([...outsideTheFile.keys()])) {
      const unknown = await run('unknownCards', { merchantId, numbers });
      refuseIfAny(unknown.map((number) => ({ path: outsideTheFile.get(number) ?? [], message })));
    }
  }
}

/**
 * Creates or updates one merchant. Generated passwords are shown before their users are written, so
 * that no interruption can leave a user whose password nobody has. Throws `ProgramRefused`.
 */
export async function applyChecked(
  run: RunTask,
  program: Program & { dryRun?: boolean },
  showPasswords: (logins: Login[]) => Promise<void>,
): Promise<AppliedProgram> {
  const { guests: listed, ...settings } = program;
  const { merchantId, storedUsers, staffLeftOut } = await run('planProgram', settings);
  await refuseUnknownCards(run, merchantId, program);
  const guests: GuestBatch[] = [];
  for (const batch of listed) {
    const changed = await run('changedGuests', { merchantId, batch });
    if (changed) guests.push(changed);
  }

  const stored = new Set(storedUsers);
  const generated: Login[] = [];
  const staff = await Promise.all(
    program.staff.map(async ({ password: given, ...user }) => {
      if (stored.has(foldCode(user.userCode))) return user;
      const password = given ?? generatePassword();
      if (given === undefined) generated.push([user.userCode, password]);
      return { ...user, firstHash: await hashPassword(password) };
    }),
  );
  if (generated.length > 0 && !program.dryRun) await showPasswords(generated);
  return { changes: await run('writeProgram', { ...program, staff, guests }), staffLeftOut };
}

/** The same, for a program made in code that gives every new user a password. */
export async function applyProgram(database: Database, draft: unknown): Promise<AppliedProgram> {
  return applyChecked(tasksOn({ database, onProgress: () => {} }), checkProgram(draft), () =>
    Promise.reject(new Error('A new user has no password.')),
  );
}
