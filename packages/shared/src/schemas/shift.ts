import { z } from 'zod';
import { LIMITS } from '../limits';
import { GROUPS } from '../lines/slots';
import { idField, integerBetween } from './fields';
import { gameFormatSchema } from './format';
import { slotsSchema } from './lineConfig';

export const LONGEST_PERIOD_MS = LIMITS.periodMinutes * 60_000;

export const period = integerBetween('Period', 1, LIMITS.periods + LIMITS.overtimes);
export const clockReading = (label: string) => integerBetween(label, 0, LONGEST_PERIOD_MS);

export const shiftSchema = z.object({
  id: idField('id'),
  sessionId: idField('sessionId'),
  playerId: idField('playerId'),
  period,
  startClockMs: clockReading('startClockMs'),
  endClockMs: clockReading('endClockMs').nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

/** The body of `PUT /shifts/:id`. */
export const shiftInput = shiftSchema.omit({ id: true });

const benchPlayerId = idField('A player on the bench');

/** Players in their spots. Null is an open spot. */
export const spotsSchema = z.array(benchPlayerId.nullable()).max(LIMITS.playersPerSeason);
export const onIceSchema = z.record(z.enum(GROUPS), spotsSchema);
export type OnIce = z.infer<typeof onIceSchema>;

/** What a reader needs, besides the shifts, to summarise a session or take it over. */
export const benchSchema = z.object({
  format: gameFormatSchema,
  slots: slotsSchema,
  onIce: onIceSchema,
  sitting: z.array(benchPlayerId).max(LIMITS.playersPerSeason),
});
export type Bench = z.infer<typeof benchSchema>;
