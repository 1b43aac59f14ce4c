import type { IdentityReply } from '@giftcards/rules';
import { z } from 'zod';
import { create } from 'zustand';
import { reportProblem } from '../crash';
import { vaults } from '../storage/vault';

const personSchema = z.object({
  id: z.string(),
  merchantId: z.string(),
  name: z.string(),
  token: z.string(),
  expiresAt: z.string(),
  hasPin: z.boolean(),
  /** As far as the server knows. It hears late of a lock made offline. */
  lockedOnServer: z.boolean(),
});

/** Someone who has signed in on this tablet, and whose session has not ended. */
export type Person = z.infer<typeof personSchema>;

const INDEX_KEY = 'session.people';
// Secure storage suits only short values, so each person has an entry of their own.
const keyOf = (id: string): string => `session.person.${id}`;

export const usePeople = create<Person[]>(() => []);

let saving: Promise<unknown> = Promise.resolve();

function setPeople(people: Person[]): void {
  const before = usePeople.getState();
  usePeople.setState(people, true);
  const ids = people.map(({ id }) => id);
  const { write, remove } = vaults.session;
  const save = (): Promise<unknown> =>
    Promise.all([
      ...people
        .filter((one) => !before.includes(one))
        .map((one) => write(keyOf(one.id), JSON.stringify(one))),
      ...before.filter(({ id }) => !ids.includes(id)).map(({ id }) => remove(keyOf(id))),
      ids.length > 0 ? write(INDEX_KEY, ids.join()) : remove(INDEX_KEY),
    ]);
  saving = saving.then(save).catch(reportProblem);
}

/** Takes in what the server last said of the person whose session is unlocked. */
export function notePerson(
  token: string,
  { user, expiresAt, hasPin = false }: IdentityReply,
): void {
  const { id, merchantId, displayName: name } = user;
  const person = { id, merchantId, name, token, expiresAt, hasPin, lockedOnServer: false };
  const people = usePeople.getState();
  if (people.some((one) => JSON.stringify(one) === JSON.stringify(person))) return;
  setPeople(
    [...people.filter((one) => one.id !== id), person].sort((a, b) => a.name.localeCompare(b.name)),
  );
}

export function amendPerson(token: string, change: Partial<Person>): void {
  setPeople(usePeople.getState().map((one) => (one.token === token ? { ...one, ...change } : one)));
}

export function dropPeople(isGone: (person: Person) => boolean): void {
  const people = usePeople.getState();
  if (people.some(isGone)) setPeople(people.filter((one) => !isGone(one)));
}

async function storedIds(): Promise<string[]> {
  return (await vaults.session.read(INDEX_KEY))?.split(',') ?? [];
}

export async function forgetStoredPeople(): Promise<void> {
  for (const key of [...(await storedIds()).map(keyOf), INDEX_KEY])
    await vaults.session.remove(key);
}

export async function loadPeople(): Promise<void> {
  const ids = await storedIds();
  const texts = await Promise.all(ids.map((id) => vaults.session.read(keyOf(id))));
  const people = texts.flatMap(
    (text) => personSchema.safeParse(JSON.parse(text ?? 'null')).data ?? [],
  );
  usePeople.setState(people, true);
}
