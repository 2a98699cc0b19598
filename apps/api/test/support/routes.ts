import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { z } from 'zod';
import { changeSetSchema } from '@hlm/shared';
import { newEmail, PASSWORD, signUp } from './client';
import { startStandIn } from './standIn';
import { ENDED_AT, GAME, newTeam, newTeamInput, PLAYER, shiftOf, uploadOf } from './team';

/** Every route that the server registers, such as `GET /teams/:id`, with its answers' schemas. */
export async function serverRoutes() {
  const routes = new Map<string, Record<number, z.ZodType>>();
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, schema }) => {
      const methods = [method].flat().filter((name) => name !== 'HEAD' && name !== 'OPTIONS');
      for (const name of methods) routes.set(`${name} ${url}`, schema?.response ?? {});
    });
  subscribe('fastify.initialization', watch as never);
  await (await startStandIn({ webDir: __dirname })).close();
  unsubscribe('fastify.initialization', watch as never);
  return routes;
}

export const answersChangeSet = (answers: Record<number, z.ZodType>) =>
  Object.values(answers).includes(changeSetSchema);

/** A team with one of everything. */
export async function fullTeam(url: string) {
  const team = await newTeam(await signUp(url));
  const playerId = await team.addPlayer(12);
  const linesId = await team.addLines({ F1C: playerId });
  const gameId = await team.addGame({ lineConfigId: linesId });
  const shift = shiftOf(playerId, 1200, 1140);
  return {
    ...team,
    playerId,
    linesId,
    gameId,
    shift,
    sessionId: await team.addSession(gameId, { endedAt: ENDED_AT, shifts: [shift] }),
    nextSeasonId: await team.addSeason(),
    staff: await team.addStaff(),
    openInvite: await team.invite(),
  };
}

export type FullTeam = Awaited<ReturnType<typeof fullTeam>>;

/** The least that a caller must be. A `guest` is signed in, and not yet on the team. */
export type Standing = 'anyone' | 'signedIn' | 'guest' | 'viewer' | 'editor' | 'owner';

type Example = [Standing, (team: FullTeam) => [path: string, body?: object]];

const id = randomUUID;

/** A request that succeeds, for each route. */
export const EXAMPLES: Record<string, Example> = {
  'GET /health': ['anyone', () => ['/health']],
  'GET /openapi.json': ['anyone', () => ['/openapi.json']],
  'POST /auth/signup': [
    'anyone',
    () => ['/auth/signup', { email: newEmail(), password: PASSWORD, displayName: 'New' }],
  ],
  'POST /auth/login': [
    'anyone',
    (t) => ['/auth/login', { email: t.owner.email, password: PASSWORD }],
  ],
  'POST /auth/code/request': ['anyone', () => ['/auth/code/request', { email: newEmail() }]],
  'POST /auth/logout': ['signedIn', () => ['/auth/logout']],
  'GET /account': ['signedIn', () => ['/account']],
  'PATCH /account': [
    'signedIn',
    () => [
      '/account',
      { displayName: 'Sam', pushToken: 'token', password: PASSWORD, currentPassword: PASSWORD },
    ],
  ],
  'DELETE /account': ['signedIn', () => ['/account']],

  'GET /teams': ['signedIn', () => ['/teams']],
  'POST /teams': ['signedIn', () => ['/teams', newTeamInput()]],
  'GET /teams/:id': ['viewer', (t) => [`/teams/${t.id}`]],
  'GET /teams/:id/snapshot': ['viewer', (t) => [`/teams/${t.id}/snapshot`]],
  'PATCH /teams/:id': ['editor', (t) => [`/teams/${t.id}`, { name: 'Lynx', level: 'other' }]],
  'POST /teams/:id/confirm-staff': ['owner', (t) => [`/teams/${t.id}/confirm-staff`]],
  'DELETE /teams/:id': ['owner', (t) => [`/teams/${t.id}`]],

  'GET /memberships': ['viewer', (t) => [`/memberships?teamId=${t.id}`]],
  'GET /memberships/:id': ['viewer', (t) => [`/memberships/${t.staff.membershipId}`]],
  'POST /memberships': ['guest', (t) => ['/memberships', { code: t.openInvite.code }]],
  'PATCH /memberships/:id': [
    'owner',
    (t) => [`/memberships/${t.staff.membershipId}`, { role: 'viewer' }],
  ],
  'DELETE /memberships/:id': ['owner', (t) => [`/memberships/${t.staff.membershipId}`]],

  'GET /invites': ['owner', (t) => [`/invites?teamId=${t.id}`]],
  'GET /invites/:id': ['owner', (t) => [`/invites/${t.openInvite.id}`]],
  'POST /invites': ['owner', (t) => ['/invites', { teamId: t.id, role: 'viewer' }]],
  'POST /invites/redeem': ['guest', (t) => ['/invites/redeem', { code: t.openInvite.code }]],
  'PATCH /invites/:id': ['owner', (t) => [`/invites/${t.openInvite.id}`, { role: 'viewer' }]],
  'DELETE /invites/:id': ['owner', (t) => [`/invites/${t.openInvite.id}`]],

  'GET /seasons': ['viewer', (t) => [`/seasons?teamId=${t.id}`]],
  'GET /seasons/:id': ['viewer', (t) => [`/seasons/${t.seasonId}`]],
  'POST /seasons': [
    'editor',
    (t) => [
      '/seasons',
      { id: id(), teamId: t.id, label: 'Spring', startDate: '2027-04-01', isCurrent: true },
    ],
  ],
  'PATCH /seasons/:id': [
    'editor',
    (t) => [`/seasons/${t.nextSeasonId}`, { label: 'Fall', isCurrent: true }],
  ],
  'DELETE /seasons/:id': ['editor', (t) => [`/seasons/${t.seasonId}`]],
  'POST /seasons/restore': [
    'editor',
    (t) => [
      '/seasons/restore',
      {
        season: { id: id(), teamId: t.id, label: 'Spring' },
        players: [{ id: id(), lineageId: id(), jersey: 4, ...PLAYER, formerIds: [id()] }],
      },
    ],
  ],
  'POST /seasons/:id/import': [
    'editor',
    (t) => [
      `/seasons/${t.nextSeasonId}/import`,
      { players: [{ id: id(), sourcePlayerId: t.playerId, jersey: 4 }] },
    ],
  ],

  'GET /players': ['viewer', (t) => [`/players?seasonId=${t.seasonId}`]],
  'GET /players/:id': ['viewer', (t) => [`/players/${t.playerId}`]],
  'POST /players': [
    'editor',
    (t) => [
      '/players',
      { id: id(), seasonId: t.seasonId, jersey: 7, ...PLAYER, shoots: 'L', notes: 'Fast' },
    ],
  ],
  'POST /players/:id/merge': [
    'editor',
    (t) => [`/players/${t.playerId}/merge`, { intoId: t.playerId }],
  ],
  'PATCH /players/:id': [
    'editor',
    (t) => [`/players/${t.playerId}`, { stats: { G: 2 }, archived: true }],
  ],
  'DELETE /players/:id': ['editor', (t) => [`/players/${t.playerId}`]],

  'GET /line-configs': ['viewer', (t) => [`/line-configs?teamId=${t.id}`]],
  'GET /line-configs/:id': ['viewer', (t) => [`/line-configs/${t.linesId}`]],
  'POST /line-configs': [
    'editor',
    (t) => [
      '/line-configs',
      {
        id: id(),
        seasonId: t.seasonId,
        name: 'Drills',
        kind: 'practice',
        slots: { G1: t.playerId },
      },
    ],
  ],
  'PATCH /line-configs/:id': [
    'editor',
    (t) => [`/line-configs/${t.linesId}`, { slots: { F2C: t.playerId } }],
  ],
  'DELETE /line-configs/:id': ['editor', (t) => [`/line-configs/${t.linesId}`]],

  'GET /games': ['viewer', (t) => [`/games?seasonId=${t.seasonId}`]],
  'GET /games/:id': ['viewer', (t) => [`/games/${t.gameId}`]],
  'GET /games/:id/sessions': ['viewer', (t) => [`/games/${t.gameId}/sessions`]],
  'GET /games/:id/log': ['viewer', (t) => [`/games/${t.gameId}/log`]],
  'POST /games': [
    'editor',
    (t) => [
      '/games',
      {
        id: id(),
        seasonId: t.seasonId,
        ...GAME,
        lineConfigId: t.linesId,
        format: { periodsSec: [900], overtimesSec: [] },
      },
    ],
  ],
  'PATCH /games/:id': [
    'editor',
    (t) => [
      `/games/${t.gameId}`,
      { scoreFor: 4, sessionId: t.sessionId, absent: { [t.playerId]: true } },
    ],
  ],
  'DELETE /games/:id': ['editor', (t) => [`/games/${t.gameId}`]],

  'PUT /sessions/:id': [
    'editor',
    (t) => [
      `/sessions/${id()}`,
      uploadOf(t.gameId, {
        version: 2,
        continues: t.sessionId,
        removedShiftIds: [id()],
        shifts: [shiftOf(t.playerId, 60, null)],
      }),
    ],
  ],
  'PUT /shifts/:id': [
    'editor',
    (t) => [`/shifts/${t.shift.id}`, { ...t.shift, sessionId: t.sessionId, endClockMs: 1_100_000 }],
  ],
  'DELETE /shifts/:id': ['editor', (t) => [`/shifts/${t.shift.id}`]],
};

export function exampleOf(route: string, team: FullTeam) {
  const [path, body] = EXAMPLES[route]![1](team);
  return { method: route.split(' ')[0]!, path, body };
}
