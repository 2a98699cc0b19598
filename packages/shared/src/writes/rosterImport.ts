import { dequal } from 'dequal/lite';
import { spotsOf } from '../lines/spots';
import { mustFind } from '../refusal';
import { jerseyTaken, withNamesake, withStandInJersey } from '../roster/clashes';
import { planImport, type ImportPlan, type ImportSources } from '../roster/importPlan';
import { takenJerseys } from '../roster/jerseys';
import { gamesAfterMerge } from '../roster/mergedGames';
import { playerIdResolver, withPlacedIds } from '../roster/playerIds';
import type { LineConfig } from '../schemas/lineConfig';
import type { Player } from '../schemas/player';
import type { ImportInput } from '../schemas/rosterImport';
import type { Changes, TeamData } from '../schemas/sync';
import { inSeason, type Stamp } from './changes';
import { createLineConfig } from './lineConfigs';
import { mustHaveRoomForPlayers } from './players';

function settled({ copies, clashes }: ImportPlan, roster: readonly Player[]): Player[] {
  const taken = takenJerseys([...roster, ...copies]);
  // A season that has someone twice passes the question on with them.
  const earlier = [...roster];
  return copies.map((copy) => {
    const player = clashes.includes(copy) ? withStandInJersey(copy, taken) : copy;
    taken.add(player.jersey);
    const marked = withNamesake(player, earlier);
    earlier.push(player);
    return marked;
  });
}

/** Lines that the season already has, by name and in every spot, are skipped like its players. */
function importLines(
  data: Pick<TeamData, 'seasons' | 'players' | 'lineConfigs'>,
  seasonId: string,
  { lineConfigs: inputs = [] }: ImportInput,
  stamp: Stamp,
) {
  const currentId = playerIdResolver(data.players);
  const there = inSeason(data.lineConfigs, seasonId);
  const added: LineConfig[] = [];
  const skipped: Record<string, string> = {};
  for (const input of inputs) {
    const [config] =
      createLineConfig(
        { ...data, lineConfigs: [...data.lineConfigs, ...added] },
        { ...withPlacedIds(input, currentId), seasonId },
        stamp,
      ).changed?.lineConfigs ?? [];
    if (!config) continue;
    const twin = there.find(
      (other) => other.name === config.name && dequal(spotsOf(other), spotsOf(config)),
    );
    if (twin) skipped[config.id] = twin.id;
    else added.push(config);
  }
  return { added, skipped };
}

/** All or nothing, unless the stamp settles clashes: then each is left with its own player. */
export function importPlayers(
  data: ImportSources & Pick<TeamData, 'seasons' | 'lineConfigs' | 'games'>,
  seasonId: string,
  input: ImportInput,
  stamp: Stamp,
): Changes {
  mustFind(data.seasons, seasonId, 'season');
  const plan = planImport(data, seasonId, input.players, stamp.now);
  const roster = inSeason(data.players, seasonId);
  if (plan.clashes[0] && !stamp.settlesClashes) throw jerseyTaken(plan.clashes[0].jersey);
  mustHaveRoomForPlayers(roster.length + plan.copies.length);
  const players = [
    ...(stamp.settlesClashes ? settled(plan, roster) : plan.copies),
    ...plan.alreadyThere,
  ];
  const { seasons, lineConfigs } = data;
  const lines = importLines(
    { seasons, lineConfigs, players: [...players, ...roster] },
    seasonId,
    input,
    stamp,
  );
  // A game may reach the server before the import that merges one of its players.
  const games = gamesAfterMerge(data.games, plan.alreadyThere);
  return {
    changed: { players, lineConfigs: lines.added, games },
    skipped: { ...plan.skipped, ...lines.skipped },
  };
}
