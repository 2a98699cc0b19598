import {
  inSeason,
  lineupForGame,
  looseSpelling,
  MAX_JERSEY,
  mustBeFreeTonight,
  nearestFreeJersey,
  playerName,
  slotCallUp,
  splitCallUpName,
  takenJerseys,
  type Game,
  type Group,
  type Player,
  type Position,
} from '@hlm/shared';
import { editTeam, openTeamData } from '../team/openTeam';
import { editGameLines } from './gameLines';
import { addPlayer } from './roster';

const POSITION_IN: Record<Group, Position> = { F: 'C', D: 'D', G: 'G' };

/** A game that a colleague deleted is still recorded, but has no record left to change. */
const recordOf = (game: Game) => openTeamData().games.find(({ id }) => id === game.id);

const tonight = (game: Game) => lineupForGame(openTeamData(), recordOf(game) ?? game);

/**
 * Brings a call-up of the season into a game, and before the faceoff into a slot if one is open.
 * Returns them with the number that they wear.
 */
export function callUpAgain(game: Game, player: Player, jersey = player.jersey): Player {
  mustBeFreeTonight(tonight(game), jersey, player.id);
  const record = recordOf(game);
  if (record) {
    const callUps = { [player.id]: jersey === player.jersey ? {} : { jersey } };
    editTeam({
      type: 'updateGame',
      id: game.id,
      body: { callUps, absent: { [player.id]: false } },
    });
    if (record.status === 'scheduled' && record.lineConfigId)
      editGameLines(game.id, slotCallUp(tonight(game), player.id));
  }
  return { ...player, jersey };
}

/** The same by name. A newcomer whose number is held on the roster gets a free one there. */
export function callUp(game: Game, typed: { name: string; jersey: number }, group: Group): Player {
  const { name, jersey } = typed;
  const roster = inSeason(openTeamData().players, game.seasonId);
  const { players } = tonight(game);
  const known = roster.find(
    (player) =>
      player.callUp &&
      !player.archived &&
      !players[player.id] &&
      looseSpelling(playerName(player)) === looseSpelling(name),
  );
  if (known) return callUpAgain(game, known, jersey);
  mustBeFreeTonight(tonight(game), jersey);
  const taken = takenJerseys(roster);
  const player = addPlayer(game.seasonId, {
    ...splitCallUpName(name),
    jersey: taken.has(jersey) ? (nearestFreeJersey(MAX_JERSEY, taken) ?? jersey) : jersey,
    position: POSITION_IN[group],
    callUp: true,
  });
  return callUpAgain(game, player, jersey);
}
