import { randomUUID } from 'node:crypto';
import { hash, verify, type Options } from '@node-rs/argon2';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long without a hash as with one, so its timing doesn't reveal who has an account. */
  matches(passwordHash: string | null | undefined, password: string): Promise<boolean>;
}

/** Argon2id, at the cost that OWASP recommends. */
const COST: Options = { memoryCost: 19_456, timeCost: 2 };

export function argon2Passwords(cost: Options = COST): Passwords {
  const decoy = hash(randomUUID(), cost);
  return {
    hash: (password) => hash(password, cost),
    matches: async (passwordHash, password) => verify(passwordHash ?? (await decoy), password),
  };
}
