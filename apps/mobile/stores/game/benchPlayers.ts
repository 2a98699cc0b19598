import {
  arrivalTaps,
  backOnTaps,
  dressedOf,
  isAvailable,
  lineupTap,
  ownGroup,
  penaltyEndedByGoal,
  penaltyLengthMs,
  penaltyTaps,
  slotCallUp,
  stillInTheBox,
  tapsToPutOn,
  type BenchState,
  type GameFormat,
  type PenaltyKind,
  type Player,
  type Tap,
} from '@hlm/shared';
import { attempt } from '../shell/feedback';
import { clearPicked, openBenchSheet, useBenchView } from './benchView';
import { actOnBench, changeGameIfThere, liveGame, tapBench } from './gameMode';

export function putOnForPicked(playerId: string): void {
  const { picked } = useBenchView.getState();
  if (picked) tapBench(tapsToPutOn(liveGame().bench, picked, playerId));
}

/** What a referee can call. With `offsetting` both teams get a minor, and neither is short. */
export type Charge = PenaltyKind | 'minorAndMisconduct' | 'offsetting';

function tapsOfCharge(format: GameFormat, playerId: string, charge: Charge): Tap[] {
  const tapsOf = (kind: PenaltyKind) => penaltyTaps(playerId, kind, penaltyLengthMs(format, kind));
  if (charge === 'offsetting')
    return penaltyTaps(playerId, 'misconduct', penaltyLengthMs(format, 'minor'));
  return charge === 'minorAndMisconduct'
    ? [...tapsOf('minor'), ...tapsOf('misconduct')]
    : tapsOf(charge);
}

/** The goalie stays in net, so the coach is asked which skater serves theirs. */
export function givePenalty(playerId: string, charge: Charge, at?: number): void {
  const { bench } = liveGame();
  if (!bench.onIce.G.includes(playerId))
    return tapBench(tapsOfCharge(bench.format, playerId, charge), at);
  clearPicked();
  openBenchSheet({ name: 'whoServes', charge }, at);
}

export function concedeGoal(): void {
  const ended = penaltyEndedByGoal(liveGame().bench);
  if (ended) tapBench([{ type: 'release', playerId: ended.playerId }]);
}

export function keepInBox(playerId: string): void {
  const { replay, bench } = liveGame();
  actOnBench(stillInTheBox(replay, bench, playerId));
}

export const letOutOfBox = (playerId: string): void =>
  tapBench(backOnTaps(liveGame().bench, playerId));

/** Ready to play, and with a place: a slot, a spare's turn, or a goalie's gear. */
export const isHere = (bench: BenchState, playerId: string): boolean =>
  isAvailable(bench, playerId) &&
  (playerId in bench.groups || ownGroup(bench.lineup, playerId) === 'G');

/** Until the game is played it marks an absence, for all staff, and starts nothing. */
export function setHere(playerId: string, here: boolean): void {
  const { game, bench, clock, roster, draft, isCutOff } = liveGame();
  const isAbsence = !here && bench.gameMs === 0 && !clock.running && !isCutOff;
  clearPicked();
  if (isAbsence || (here && game.absentIds.includes(playerId)))
    void attempt(() => changeGameIfThere(game, { absent: { [playerId]: !here } }));
  if (draft) return;
  if (!here) return tapBench([{ type: 'sit', playerId, reason: isAbsence ? 'absent' : 'sitting' }]);
  const lineup = { ...bench.lineup, players: { ...dressedOf(roster), ...bench.lineup.players } };
  tapBench(arrivalTaps({ ...bench, lineup }, playerId));
}

export const absentIdsOf = ({ sitting }: BenchState): string[] =>
  Object.keys(sitting).filter((playerId) => sitting[playerId]?.reason === 'absent');

/** A call-up during the game takes an absent player's slot or a hole, or else is a spare. */
export function placeCallUp(player: Player): void {
  const { bench, draft } = liveGame();
  if (draft) return;
  const players = dressedOf([player]);
  const tonight = { ...bench.lineup, players: { ...bench.lineup.players, ...players } };
  const slots = slotCallUp({ ...tonight, absentIds: absentIdsOf(bench) }, player.id);
  tapBench([lineupTap(bench, { players, slots })]);
}
