import { Refusal } from '../../refusal';
import type { Action, ActionOf } from '../../schemas/entry';
import { periodLengthMs } from '../../schemas/format';
import { ownGroup } from '../bench/availability';
import type { PlayedShift } from '../bench/benchState';
import { tiedPoint } from '../clock/marks';
import { shiftsByPlayer, type PlayedGame } from '../corrections/playedGame';
import { mustBeSoundShifts } from '../corrections/shiftRules';
import { lengthOf, without, type Span } from '../spans';
import { formatClock } from '../text/clockText';
import { periodName } from '../text/periodNames';

export function mustHaveBeenPlayed({ format, periods }: PlayedGame, span: Span): void {
  const played = periods[span.period - 1];
  const name = periodName(format, span.period);
  if (!played || lengthOf(played) === 0)
    throw new Refusal(422, `The ${name} was never played`, 'period');
  if (span.endClockMs < played.endClockMs)
    throw new Refusal(
      422,
      `The ${name} stopped at ${formatClock(played.endClockMs)}`,
      'endClockMs',
    );
}

/**
 * Adds a shift, deletes one, or turns `before` into `after`. It says only what differs, so the rest
 * of the shift still follows the changes. Throws a `Refusal` if it can't be so.
 */
export function shiftEdit(
  game: PlayedGame,
  playerId: string,
  before?: PlayedShift,
  after?: Span,
): Action[] {
  const { replay, format, lineup } = game;
  if (after) {
    const others = (shiftsByPlayer(game).get(playerId) ?? []).filter(({ id }) => id !== before?.id);
    mustBeSoundShifts([...others, { ...after, playerId }], format);
    mustHaveBeenPlayed(game, after);
  }
  const changeAt = (clockMs: number | undefined, side: 'incoming' | 'outgoing') =>
    replay.history.moves
      .filter((move) => move.period === before?.period && move.clockMs === clockMs)
      .filter((move) => move[side].includes(playerId))
      .slice(-1)
      .map(({ mark }) => mark.entry.id);

  const correction = (span: Span, was: ActionOf<'correct'>['was']): Action => {
    const ends = [span.startClockMs, span.endClockMs];
    const [from, to] = ends.map((clockMs) =>
      tiedPoint(replay.marks, span.period, periodLengthMs(format, span.period) - clockMs),
    ) as [ActionOf<'correct'>['from'], ActionOf<'correct'>['to']];
    const touched = (clockMs?: number) => ends.find((end) => end === clockMs);
    const changeIds = [
      ...changeAt(touched(before?.startClockMs), 'incoming'),
      ...changeAt(touched(before?.endClockMs), 'outgoing'),
    ];
    return { type: 'correct', playerId, was, from, to, changeIds };
  };
  const role = (before?.inNet ?? ownGroup(lineup, playerId) === 'G') ? 'inNet' : 'on';
  return [
    ...(before ? without(before, after ? [after] : []) : []).map((span) => correction(span, 'off')),
    ...(after ? without(after, before ? [before] : []) : []).map((span) => correction(span, role)),
  ];
}
