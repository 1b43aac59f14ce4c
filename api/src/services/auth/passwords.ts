import { hash, verify } from '@node-rs/argon2';

/** OWASP's setting for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Runs off the main thread. The password is taken exactly as typed. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, COST);
}

/** With no stored hash it does the same work and answers false, so timing names no user. */
export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  if (stored !== null) return verify(stored, password);
  await hashPassword(password);
  return false;
}
