import { countOf, numberAndName, type Game, type TeamData } from '@hlm/shared';
import type { QueuedWrite, Write } from '../../stores/refused';

/** Names by id: of the team's records, and of those that exist only in refused writes or recordings. */
export function namesIn(
  data: TeamData | undefined,
  writes: readonly QueuedWrite[],
  recordedGames: readonly Game[],
): Map<string, string> {
  const names = new Map<string, string>();
  for (const game of [...recordedGames, ...(data?.games ?? [])]) names.set(game.id, gameName(game));
  for (const player of data?.players ?? []) names.set(player.id, numberAndName(player));
  for (const season of data?.seasons ?? []) names.set(season.id, seasonName(season));
  for (const lines of data?.lineConfigs ?? []) names.set(lines.id, linesName(lines));
  if (data) names.set(data.team.id, data.team.name);
  for (const { write } of writes) {
    if (write.type === 'createTeam') names.set(write.body.id, write.body.name);
    if (write.type === 'createSeason') names.set(write.body.id, seasonName(write.body));
    if (write.type === 'createPlayer') names.set(write.body.id, numberAndName(write.body));
    if (write.type === 'createLineConfig') names.set(write.body.id, linesName(write.body));
    if (write.type === 'createGame') names.set(write.body.id, gameName(write.body));
  }
  return names;
}

const gameName = ({ opponent }: { opponent: string }) => `the ${opponent} game`;
const seasonName = ({ label }: { label: string }) => `the ${label} season`;
const linesName = ({ name }: { name: string }) => `the lines “${name}”`;

/** A write in a coach's words, such as "Add 12 Ana Novak". */
export function describeWrite(write: Write, names: Map<string, string>): string {
  const named = (id: string, unknown: string) => names.get(id) ?? unknown;
  switch (write.type) {
    case 'createTeam':
      return `Create the team ${write.body.name}`;
    case 'updateTeam':
      return write.body.name ? `Rename the team to ${write.body.name}` : 'Change the team’s level';
    case 'createSeason':
    case 'createPlayer':
    case 'createLineConfig':
    case 'createGame':
      return `Add ${names.get(write.body.id)}`;
    case 'importPlayers':
      return `Import ${countOf(write.body.players.length, 'player')} into ${named(write.seasonId, 'a season')}`;
    case 'updateSeason':
      return `Edit ${named(write.id, 'a season')}`;
    case 'updatePlayer': {
      const { archived } = write.body;
      const verb = archived === undefined ? 'Edit' : archived ? 'Archive' : 'Restore';
      return `${verb} ${named(write.id, 'a player')}`;
    }
    case 'updateLineConfig':
      return `${write.body.slots ? 'Move players in' : 'Edit'} ${named(write.id, 'a set of lines')}`;
    case 'updateGame':
      return `Edit ${named(write.id, 'a game')}`;
    case 'deleteSeason':
      return `Delete ${named(write.id, 'a season')}`;
    case 'deletePlayer':
      return `Delete ${named(write.id, 'a player')}`;
    case 'deleteLineConfig':
      return `Delete ${named(write.id, 'a set of lines')}`;
    case 'deleteGame':
      return `Delete ${named(write.id, 'a game')}`;
    case 'putShift':
      return `Correct a shift in ${named(write.gameId, 'a game')}`;
    case 'deleteShift':
      return `Delete a shift from ${named(write.gameId, 'a game')}`;
    case 'uploadRecording':
      return `Upload the ice time of ${named(write.gameId, 'a game')}`;
  }
}
