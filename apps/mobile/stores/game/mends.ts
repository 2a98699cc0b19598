import {
  latestChange,
  lateTap,
  mendsOfChange,
  nextPeriodBeganAt,
  periodName,
  playedUpTo,
  replayOf,
  sendLine,
  sendUnit,
  SKATER_GROUPS,
  takeover,
  undoOf,
  type Action,
  type Change,
  type ChangeEdit,
  type Entry,
  type Game,
  type PlayedGame,
  type Replay,
  type SkaterGroup,
  type Tap,
} from '@hlm/shared';
import { deviceId } from '../account/device';
import { showToast } from '../shell/feedback';
import { openTeamData } from '../team/openTeam';
import { enter, gameNow, logOf } from './gameLog';
import { mustBeFreeToRecord } from './gameMode';

/** What Changes and the summary show: the whole game, or one of its recordings alone. */
export interface ShownGame {
  game: Game;
  played: PlayedGame;
  isCounted: boolean;
  /** The moment that `played` is as of. */
  now: number;
}

/** Adds to one of the open team's games what one Undo takes back, or throws a `Refusal`. */
export const mend = (game: Game, replay: Replay, actions: Action[], at?: number): Entry[] =>
  enter(openTeamData().team.id, game, replay, actions, at);

/** Moves this device's last change earlier, and returns how far there was room to. */
export function moveLastChange(game: Game, replay: Replay, byMs: number): number {
  mend(game, replay, lateTap(replay, deviceId(), byMs));
  return Math.min(byMs, latestChange(replay, deviceId())?.roomMs ?? 0);
}

/** A chosen line or unit is stored as the players whom the bench would have sent then. */
export function withPlayersNamed(then: PlayedGame, tap: Tap, doors?: SkaterGroup[]): Tap[] {
  if (tap.type !== 'line' && tap.type !== 'unit') return [tap];
  const { taps } = tap.type === 'line' ? sendLine(then, tap.line) : sendUnit(then, tap.unit, doors);
  if (taps.length === 0)
    throw new Error(`Nobody on ${tap.type === 'line' ? tap.line : tap.unit} could play then`);
  return taps;
}

export function editChange({ game, played }: ShownGame, change: Change, edit: ChangeEdit): void {
  const [{ replay }, now] = [played, gameNow()];
  const taps = edit.taps.map((tap, index) => {
    const tapped = change.taps[index];
    if (!tap || tap === tapped) return tap;
    const doors = SKATER_GROUPS.filter((door) => tapped?.type !== 'ice' || tapped.onIce[door]);
    return withPlayersNamed(playedUpTo(replay, edit.time, now, change), tap, doors).at(-1) ?? null;
  });
  mend(game, replay, mendsOfChange(replay, change, { ...edit, taps }, now));
}

export function beginNextPeriodAt({ game, played }: ShownGame, change: Change): void {
  mend(game, played.replay, nextPeriodBeganAt(played.replay, change));
  showToast(`The ${periodName(played.format, change.period + 1)} now begins with that change`);
}

export function undoEnd(game: Game, replay: Replay, end: Entry): void {
  mustBeFreeToRecord(game);
  mend(game, replay, undoOf(replay, end));
}

/** This device records on from where the game ended. */
export function resumeGame(game: Game): void {
  mustBeFreeToRecord(game);
  const replay = replayOf(logOf(game.id), game.sessionId);
  if (!replay) throw new Error('Connect once to get this game’s recording');
  mend(game, replay, [takeover()]);
}
