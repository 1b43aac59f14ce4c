import { hash, randomBytes } from 'node:crypto';
import { asId } from '../ids';

/** The key of a token's row in `sessions`. */
export interface TokenKey {
  merchantId: string | null;
  tokenHash: string;
}

/** 256 random bits, led by the merchant so that the session's key is too. */
export function mintToken(merchantId: string): string {
  return `${merchantId}.${randomBytes(32).toString('base64url')}`;
}

export function keyOfToken(token: string): TokenKey {
  return { merchantId: asId(token.slice(0, 36)), tokenHash: hash('sha256', token, 'base64url') };
}
