import { dequal } from 'dequal/lite';
import { lineupOf, spotsOf, type Lineup } from '../../lines/spots';
import type { Entry } from '../../schemas/entry';
import type { Game } from '../../schemas/game';
import type { Dressed } from '../../schemas/tap';
import { openingEntry, type Signature } from '../actions/record';
import type { Replay } from './replay';

interface Readiness {
  game: Pick<Game, 'format' | 'absentIds'>;
  lines: Lineup;
  players: Dressed;
  /** The session in which the device has changed tonight's lines. */
  prepared: Replay | undefined;
}

/**
 * The opening that a game would have if it began now, so that until then it follows the roster, the
 * settings and the absences. Undefined if the prepared session has all of that already.
 */
export function draftOpening(readiness: Readiness, signature: Signature): Entry | undefined {
  const { game, lines, players, prepared } = readiness;
  const { format, absentIds } = game;
  if (prepared) {
    const { bench } = prepared;
    const held = [bench.format, bench.lineup.players, Object.keys(bench.sitting).sort()];
    if (dequal(held, [format, players, [...absentIds].sort()])) return undefined;
  }
  const spots = Object.entries(spotsOf(prepared?.bench.lineup ?? lines));
  const lineup = lineupOf(Object.fromEntries(spots.filter(([, id]) => id && id in players)));
  const at = Math.max(signature.at, (prepared?.opening.at ?? 0) + 1);
  return openingEntry({ format, lineup: { ...lineup, players }, absentIds }, { ...signature, at });
}
