import type { Player } from '../schemas/player';
import { hasFullName } from './names';
import { allIdsOf } from './playerIds';
import { joinedValues } from './typedValues';

const fullnessOf = (player: Player) => 2 * Number(!player.callUp) + Number(hasFullName(player));

/** The number of whoever is on the roster. One that they wanted from the other is free now. */
function numberOf(main: Player, other: Player) {
  const [wearer, rest] = main.archived && !other.archived ? [other, main] : [main, other];
  const { jersey, wantedJersey, archived } = wearer;
  return wantedJersey === rest.jersey && !rest.archived
    ? { jersey: wantedJersey, wantedJersey: null, archived }
    : { jersey, wantedJersey, archived };
}

/**
 * Two records of one person as one, under `kept`'s id. The details are those of the fuller record:
 * a regular's before a call-up's, a full name before one word, and otherwise `kept`'s.
 */
export function onePlayerOf(kept: Player, merged: Player): Player {
  const [main, other] = fullnessOf(merged) > fullnessOf(kept) ? [merged, kept] : [kept, merged];
  const { lineageId, sourcePlayerId } =
    kept.sourcePlayerId || !merged.sourcePlayerId ? kept : merged;
  const formerIds = [...kept.formerIds, ...allIdsOf(merged)];
  const isThird = (id: string | null) => id && id !== kept.id && !formerIds.includes(id);
  return {
    ...main,
    ...numberOf(main, other),
    ...joinedValues(main, other),
    id: kept.id,
    lineageId,
    sourcePlayerId,
    formerIds,
    shoots: main.shoots ?? other.shoots,
    namesakeId: [kept.namesakeId, merged.namesakeId].find(isThird) ?? null,
  };
}
