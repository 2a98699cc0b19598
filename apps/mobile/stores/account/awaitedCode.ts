import { codeSentSchema } from '@hlm/shared';
import { z } from 'zod';
import { deviceValues } from './device';

const STORED_STEP = 'awaited-code';

/** A little longer than a code lasts. The address is then forgotten. */
const KEPT_MS = 15 * 60_000;

const awaitedCodeSchema = codeSentSchema.extend({
  typed: z.object({ email: z.string(), displayName: z.string() }),
  /** `confirm` is the code that goes with a password, once after a restore. */
  purpose: z.enum(['signIn', 'signUp', 'reset', 'confirm']),
});
export type AwaitedCode = z.infer<typeof awaitedCodeSchema>;

const storedSchema = awaitedCodeSchema.extend({ askedAt: z.number() });

let current: z.infer<typeof storedSchema> | undefined;

/** The code that the coach went to look for, perhaps before the app restarted. */
export const awaitedCode = (): AwaitedCode | undefined => current;

export function setAwaitedCode(awaited: AwaitedCode | undefined): void {
  current = awaited && storedSchema.parse({ ...awaited, askedAt: Date.now() });
  void (current ? deviceValues.write(STORED_STEP, current) : deviceValues.remove(STORED_STEP));
}

export async function restoreAwaitedCode(): Promise<void> {
  current = await deviceValues.readCache(STORED_STEP, storedSchema);
  if (current && Date.now() - current.askedAt > KEPT_MS) setAwaitedCode(undefined);
}
