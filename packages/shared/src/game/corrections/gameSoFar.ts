import type { GameFormat } from '../../schemas/format';
import type { BenchState, Phase, PlayedShift } from '../bench/benchState';
import { uploadedShifts } from '../bench/opening';
import { playOn, type Replay } from '../bench/replay';
import { lengthOf, unionOf } from '../spans';
import { shiftWithout, withCorrections } from './corrections';
import { unwatchedSpans, type Gap } from './gaps';

/** Who has played when, which is all that the bench needs at each tap. */
export interface GameSoFar {
  replay: Replay;
  /** The bench at its last moment. */
  bench: BenchState;
  format: GameFormat;
  /** In no set order. */
  shifts: PlayedShift[];
  phases: Phase[];
  unwatched: Gap[];
}

/** Plain shifts that count stand wherever they have anyone, and other sessions' taps fill the rest. */
function withUploaded({ opening, recordings }: Replay, tapped: PlayedShift[]): PlayedShift[] {
  if (!opening.upload) return tapped;
  if (recordings.length === 1) return tapped.filter((shift) => lengthOf(shift) > 0);
  const uploaded = uploadedShifts(opening).filter((shift) => lengthOf(shift) > 0);
  const covered = unionOf(uploaded);
  return [...uploaded, ...tapped.flatMap((shift) => shiftWithout(shift, covered))];
}

export function gameSoFar(replay: Replay, now: number): GameSoFar {
  const { bench, shifts: tapped, phases } = playOn(replay, now);
  const unwatched = unwatchedSpans(replay, bench);
  const watched = unwatched.reduce((all, gap) => {
    const isCut = ({ playerId, inNet }: PlayedShift) =>
      !gap.door || (!inNet && bench.groups[playerId] === gap.door);
    return all.flatMap((shift) => (isCut(shift) ? shiftWithout(shift, [gap]) : shift));
  }, tapped);
  const shifts = withCorrections(replay, withUploaded(replay, watched));
  return { replay, bench, format: replay.format, shifts, phases, unwatched };
}
