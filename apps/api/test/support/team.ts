import { randomUUID } from 'node:crypto';
import { signUp, type Client } from './client';

export const PLAYER = { firstName: 'Ana', lastName: 'Novak', position: 'C' };
export const GAME = { startsAt: '2026-01-31T19:30:00Z', opponent: 'Hawks', homeAway: 'home' };
export const ENDED_AT = '2026-01-31T21:00:00.000Z';

export const newTeamInput = () => ({
  id: randomUUID(),
  name: 'Wolves U14',
  level: 'youth',
  seasonId: randomUUID(),
  seasonLabel: '2025–26',
});

/** A shift in the first period, between two readings in seconds. */
export const shiftOf = (playerId: string, startSec: number, endSec: number | null) => ({
  id: randomUUID(),
  playerId,
  period: 1,
  startClockMs: startSec * 1000,
  endClockMs: endSec === null ? null : endSec * 1000,
});

export const uploadOf = (gameId: string, fields: object = {}) => ({
  gameId,
  deviceId: 'tablet',
  period: 1,
  clockMs: 1_100_000,
  running: false,
  onIceForward: 1,
  onIceDefense: 1,
  startedAt: GAME.startsAt,
  ...fields,
});

/** A new team, with short ways to fill it as its owner. */
export async function newTeam<Owner extends Client>(owner: Owner) {
  const { id, seasonId } = newTeamInput();
  await owner.post('/teams', { ...newTeamInput(), id, seasonId });

  async function add(path: string, fields: object) {
    const recordId = randomUUID();
    await owner.post(path, { id: recordId, ...fields });
    return recordId;
  }
  const invite = (role = 'editor') => owner.post('/invites', { teamId: id, role });

  return {
    id,
    seasonId,
    owner,
    invite,
    snapshot: () => owner.get(`/teams/${id}/snapshot`),
    addSeason: (fields = {}) => add('/seasons', { teamId: id, label: '2026–27', ...fields }),
    addPlayer: (jersey: number, fields = {}) =>
      add('/players', { seasonId, jersey, ...PLAYER, ...fields }),
    addLines: (slots = {}, fields = {}) =>
      add('/line-configs', { seasonId, name: 'Game lines', kind: 'game', slots, ...fields }),
    addGame: (fields = {}) => add('/games', { seasonId, ...GAME, ...fields }),
    async addSession(gameId: string, fields = {}) {
      const sessionId = randomUUID();
      await owner.put(`/sessions/${sessionId}`, uploadOf(gameId, fields));
      return sessionId;
    },
    async addStaff(role = 'editor', displayName = 'Assistant') {
      const coach = await signUp(owner.url, displayName);
      const { changed } = await coach.post('/invites/redeem', { code: (await invite(role)).code });
      return { ...coach, membershipId: changed.memberships[0].id as string };
    },
  };
}

export const statusesOf = (answers: { status: number }[]) =>
  answers.map(({ status }) => status).sort();

export const refusal = (status: number, message: string | RegExp, field?: string) => ({
  status,
  body: {
    message: typeof message === 'string' ? message : expect.stringMatching(message),
    ...(field && { field }),
  },
});
