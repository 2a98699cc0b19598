import * as shared from '@hlm/shared';
import { idsOf, withPlacedIds } from '@hlm/shared';
import { z } from 'zod';
import { gameName, linesName, seasonName } from './recordNames';
import { replaceIn, writeKind } from './writeKind';

const id = z.string();
const deletion = { id, ...shared.coverSchema.shape };

const itself = (write: { id: string }) => write.id;
const itsSeason = ({ body }: { body: { seasonId: string } }) => body.seasonId;
const itsRecord = ({ body }: { body: { id: string } }) => [body.id];

/** Every edit that can wait in the queue. A new kind is added here, and nowhere else on a device. */
export const WRITE_KINDS = [
  writeKind({
    type: 'createTeam',
    fields: { body: shared.teamInput },
    route: () => 'POST /teams',
    // There is no team to change yet, so the overlay starts one with `newTeamData`.
    rule: () => ({}),
    subject: ({ body }) => body.id,
    creates: ({ body }) => [body.id, body.seasonId],
    title: ({ body }) => `Create the team ${body.name}`,
  }),
  writeKind({
    type: 'updateTeam',
    fields: { id, body: shared.teamPatch },
    route: ({ id }) => `PATCH /teams/${id}`,
    rule: (data, { body }) => shared.updateTeam(data, body),
    subject: itself,
    title: ({ body }) =>
      body.name ? `Rename the team to ${body.name}` : 'Change the team’s level',
  }),

  writeKind({
    type: 'createSeason',
    fields: { body: shared.seasonInput },
    route: () => 'POST /seasons',
    settlesClashes: true,
    rule: (data, { body }, stamp) => shared.createSeason(data, body, stamp),
    subject: ({ body }) => body.teamId,
    creates: itsRecord,
    title: ({ body }) => `Add ${seasonName(body)}`,
  }),
  writeKind({
    type: 'updateSeason',
    fields: { id, body: shared.seasonPatch },
    route: ({ id }) => `PATCH /seasons/${id}`,
    rule: (data, { id, body }) => shared.updateSeason(data, id, body),
    subject: itself,
    title: ({ id }, named) => `Edit ${named(id, 'a season')}`,
  }),
  writeKind({
    type: 'restoreSeason',
    fields: { body: shared.restoreInput },
    route: () => 'POST /seasons/restore',
    rule: (data, { body }, stamp) => shared.restoreSeason(data, body, stamp),
    subject: ({ body }) => body.season.teamId,
    creates: ({ body: { season, players, lineConfigs = [], unlessDeleted } }) =>
      unlessDeleted ? [] : idsOf([season, ...players, ...lineConfigs]),
    title: ({ body: { season, unlessDeleted } }) =>
      `Bring back ${unlessDeleted ? 'players of ' : ''}${seasonName(season)}`,
  }),
  writeKind({
    type: 'deleteSeason',
    fields: deletion,
    route: ({ id }) => `DELETE /seasons/${id}`,
    rule: (data, { id, ...cover }) => shared.deleteSeason(data, id, cover),
    subject: itself,
    covers: (data, { id }) => ({
      covers: Object.values(shared.contentsOfSeason(data, id)).flat(),
      typed: shared.typedDigestsOf(shared.inSeason(data.players, id)),
    }),
    title: ({ id }, named) => `Delete ${named(id, 'a season')}`,
  }),

  writeKind({
    type: 'importPlayers',
    fields: { seasonId: id, body: shared.importInput },
    route: ({ seasonId }) => `POST /seasons/${seasonId}/import`,
    settlesClashes: true,
    rule: (data, { seasonId, body }, stamp) => shared.importPlayers(data, seasonId, body, stamp),
    subject: ({ seasonId }) => seasonId,
    creates: ({ body }) => idsOf([...body.players, ...shared.additionsOf(body).lineConfigs]),
    needs: ({ seasonId, body }, replace) => ({
      seasonId: replace(seasonId),
      body: {
        players: body.players.map((pick) =>
          replaceIn(pick, replace, ['sourcePlayerId', 'sameAsId']),
        ),
        lineConfigs: body.lineConfigs?.map((lines) => withPlacedIds(lines, replace)),
      },
    }),
    title({ seasonId, body }, named) {
      const { players, lineConfigs } = shared.additionsOf(body);
      return `Import ${shared.describeImport(players.length, lineConfigs.length)} into ${named(seasonId, 'a season')}`;
    },
  }),
  writeKind({
    type: 'createPlayer',
    fields: { body: shared.playerInput },
    route: () => 'POST /players',
    settlesClashes: true,
    rule: (data, { body }, stamp) => shared.createPlayer(data, body, stamp),
    subject: itsSeason,
    creates: itsRecord,
    needs: ({ body }, replace) => ({ body: replaceIn(body, replace, ['seasonId']) }),
    title: ({ body }, named) => `Add ${named(body.id, shared.numberAndName(body))}`,
  }),
  writeKind({
    type: 'updatePlayer',
    fields: { id, body: shared.playerPatch },
    route: ({ id }) => `PATCH /players/${id}`,
    settlesClashes: true,
    rule: (data, { id, body }, stamp) => shared.updatePlayer(data, id, body, stamp),
    subject: itself,
    title: ({ id, body: { archived } }, named) =>
      `${archived === undefined ? 'Edit' : archived ? 'Archive' : 'Restore'} ${named(id, 'a player')}`,
  }),
  writeKind({
    type: 'deletePlayer',
    fields: deletion,
    route: ({ id }) => `DELETE /players/${id}`,
    rule: (data, { id, ...cover }, stamp) => shared.deletePlayer(data, id, stamp, cover),
    subject: itself,
    covers({ players }, { id }) {
      const deleted = players.filter((player) => shared.allIdsOf(player).includes(id));
      return { covers: deleted.flatMap(shared.allIdsOf), typed: shared.typedDigestsOf(deleted) };
    },
    title: ({ id }, named) => `Delete ${named(id, 'a player')}`,
  }),
  writeKind({
    type: 'mergePlayers',
    fields: { id, body: shared.mergeInput },
    route: ({ id }) => `POST /players/${id}/merge`,
    rule: (data, { id, body }, stamp) => shared.mergePlayers(data, id, body, stamp),
    subject: itself,
    needs: ({ body }, replace) => ({ body: replaceIn(body, replace, ['intoId']) }),
    title: ({ id, body }, named) =>
      `Make ${named(id, 'a player')} one with ${named(body.intoId, 'another')}`,
  }),

  writeKind({
    type: 'createLineConfig',
    fields: { body: shared.lineConfigInput },
    route: () => 'POST /line-configs',
    rule: (data, { body }, stamp) => shared.createLineConfig(data, body, stamp),
    subject: itsSeason,
    creates: itsRecord,
    needs: ({ body }, replace) => ({
      body: withPlacedIds(replaceIn(body, replace, ['seasonId']), replace),
    }),
    title: ({ body }) => `Add ${linesName(body)}`,
  }),
  // `before` is not sent. It brings the lines back if a colleague has deleted them.
  writeKind({
    type: 'updateLineConfig',
    fields: { id, body: shared.lineConfigPatch, before: shared.lineConfigInput.optional() },
    route: ({ id }) => `PATCH /line-configs/${id}`,
    rule: (data, { id, body }, stamp) => shared.updateLineConfig(data, id, body, stamp),
    subject: itself,
    needs: ({ body }, replace) => ({ body: withPlacedIds(body, replace) }),
    title: ({ id, body }, named) =>
      `${body.slots ? 'Move players in' : 'Edit'} ${named(id, 'a set of lines')}`,
  }),
  writeKind({
    type: 'deleteLineConfig',
    fields: deletion,
    route: ({ id }) => `DELETE /line-configs/${id}`,
    rule: (data, { id, covers }) => shared.deleteLineConfig(data, id, covers),
    subject: itself,
    covers: ({ games }, { id }) => ({ covers: idsOf(shared.gamesUsing(games, id)) }),
    title: ({ id }, named) => `Delete ${named(id, 'a set of lines')}`,
  }),

  writeKind({
    type: 'createGame',
    fields: { body: shared.gameInput },
    route: () => 'POST /games',
    rule: (data, { body }) => shared.createGame(data, body),
    subject: itsSeason,
    creates: itsRecord,
    needs: ({ body }, replace) => ({
      body: replaceIn(body, replace, ['seasonId', 'lineConfigId']),
    }),
    title: ({ body }) => `Add ${gameName(body)}`,
  }),
  writeKind({
    type: 'updateGame',
    fields: { id, body: shared.gamePatch },
    route: ({ id }) => `PATCH /games/${id}`,
    rule: (data, { id, body }) => shared.updateGame(data, id, body),
    subject: itself,
    needs: ({ body }, replace) => ({
      body: replaceIn(shared.withMarkedIds(body, replace), replace, ['lineConfigId', 'sessionId']),
    }),
    title: ({ id }, named) => `Edit ${named(id, 'a game')}`,
  }),
  writeKind({
    type: 'deleteGame',
    fields: deletion,
    route: ({ id }) => `DELETE /games/${id}`,
    rule: (data, { id, covers }) => shared.deleteGame(data, id, covers),
    subject: itself,
    covers: (data, { id }) => ({ covers: shared.resultsOfGame(data, id) }),
    title: ({ id }, named) => `Delete ${named(id, 'a game')}`,
  }),
] as const;
