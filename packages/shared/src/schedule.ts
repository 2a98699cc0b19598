import { looseSpelling } from './roster/names';
import type { Game } from './schemas/game';

const USUAL_START_HOUR = 19;

/**
 * A week after the game that was entered last, at the same local time. If that has passed, a coach
 * who didn't enter it just now is more likely adding tonight's game.
 */
export function suggestedStart(last: Game | undefined, isJustEntered: boolean, now: Date): string {
  const tonight = new Date(new Date(now).setHours(USUAL_START_HOUR, 0, 0, 0));
  if (!last) return tonight.toISOString();
  const weekOn = new Date(last.startsAt);
  weekOn.setDate(weekOn.getDate() + 7);
  const hasPassed = weekOn.getTime() < new Date(now).setHours(0, 0, 0, 0);
  return (hasPassed && !isJustEntered ? tonight : weekOn).toISOString();
}

export const isScheduledAlready = (
  { opponent, startsAt }: Pick<Game, 'opponent' | 'startsAt'>,
  games: readonly Game[],
): boolean =>
  games.some(
    (game) =>
      Date.parse(game.startsAt) === Date.parse(startsAt) &&
      looseSpelling(game.opponent) === looseSpelling(opponent),
  );

/** Nine months, which is longer than a season. */
const LONGEST_GAP_MS = 270 * 86_400_000;

/** Whether a date is so far from the one expected that its year was probably mistyped. */
export const isYearOff = (startsAt: string, expected: string): boolean =>
  Math.abs(Date.parse(startsAt) - Date.parse(expected)) > LONGEST_GAP_MS;
