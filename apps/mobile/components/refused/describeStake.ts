import {
  gamesUsing,
  spotsOf,
  statsLine,
  typedStatsLine,
  type GamePatch,
  type PlayerPatch,
  type TeamData,
} from '@hlm/shared';
import type { Write } from '../../stores/sync/refused';
import type { FormatMoment } from '../kit';
import { listOfGames } from '../lines/labels';
import { describeContents } from '../seasons/describeContents';
import type { NameOf } from './describeWrite';

const listed = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

const playerValues = (values: PlayerPatch) =>
  listed([
    values.jersey !== undefined && `Number ${values.jersey}`,
    [values.firstName, values.lastName].filter(Boolean).join(' '),
    values.position,
    values.shoots && `Shoots ${values.shoots}`,
    typedStatsLine(values.stats ?? {}),
    values.notes,
  ]);

const gameValues = (
  { startsAt, location, scoreFor, scoreAgainst }: Omit<GamePatch, 'sessionId'>,
  formatMoment: FormatMoment,
) =>
  listed([
    startsAt && formatMoment(startsAt, 'dateAndTime'),
    location,
    typeof scoreFor === 'number' && `${scoreFor} for`,
    typeof scoreAgainst === 'number' && `${scoreAgainst} against`,
  ]);

/** What a refused write holds, or what it would delete. */
export function describeStake(
  write: Write,
  data: TeamData | undefined,
  nameOf: NameOf,
  formatMoment: FormatMoment,
) {
  switch (write.type) {
    case 'createPlayer':
      return listed([`For ${nameOf(write.body.seasonId) ?? 'a former season'}`, write.body.notes]);
    case 'updatePlayer':
      return playerValues(write.body);
    case 'importPlayers':
      return listed(write.body.players.map(({ id }) => nameOf(id)));
    case 'createLineConfig':
    case 'updateLineConfig':
      return listed([...new Set(Object.values(spotsOf(write.body)))].map((id) => id && nameOf(id)));
    case 'createGame':
    case 'updateGame':
      return gameValues(write.body, formatMoment);
    case 'deleteSeason': {
      const contents = data && describeContents(data, write.id);
      return contents && `It now has ${contents}.`;
    }
    case 'deleteLineConfig': {
      const games = gamesUsing(data?.games ?? [], write.id);
      return games.length > 0 && `Now used by ${listOfGames(games, formatMoment)}.`;
    }
    case 'deleteGame': {
      const game = data?.games.find(({ id }) => id === write.id);
      const isTracked = game?.status !== 'scheduled';
      return game && listed([gameValues(game, formatMoment), isTracked && 'Ice time recorded']);
    }
    case 'deletePlayer': {
      const player = data?.players.find(({ id }) => id === write.id);
      return player && listed([statsLine(player), player.notes]);
    }
  }
}
