import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { clientOf } from '../../apps/api/test/support/client';
import { SAMPLE_PLAYERS, sampleStats } from '../../apps/api/src/demo/samplePlayers';
import { button, field, tap } from './app';
import { pointerOn } from './drag';

/** The sample team's server, as its coach. */
export function rosterApi(server, sample) {
  const api = clientOf(server.url, sample.coach.token);
  const create = async (path, fields) => {
    const id = randomUUID();
    await api.post(path, { id, ...fields });
    return id;
  };
  const addSeason = (label, fields = {}) =>
    create('/seasons', { teamId: sample.teamId, label, ...fields });
  const addPlayer = (seasonId, jersey, name, fields = {}) => {
    const [firstName, ...rest] = name.split(' ');
    const lastName = rest.join(' ');
    return create('/players', { seasonId, jersey, firstName, lastName, position: 'C', ...fields });
  };
  return {
    ...api,
    addSeason,
    addPlayer,
    playersOf: (seasonId) => api.get(`/players?seasonId=${seasonId}`),
    async makeAssistantViewer() {
      const staff = await api.get(`/memberships?teamId=${sample.teamId}`);
      const { id } = staff.find(({ userId }) => userId === sample.assistant.user.id);
      await api.patch(`/memberships/${id}`, { role: 'viewer' });
    },
    /** "Season A" with the first `count` sample players, and after it an empty, current "Season B". */
    async addSeasonPair(count) {
      const fromId = await addSeason('Season A', { startDate: '2990-09-01' });
      for (const player of SAMPLE_PLAYERS.slice(0, count)) {
        const stats = sampleStats(player, 30);
        await create('/players', { ...player.fields, seasonId: fromId, stats, notes: 'Private' });
      }
      return {
        fromId,
        intoId: await addSeason('Season B', { startDate: '2991-09-01', isCurrent: true }),
      };
    },
  };
}

export const rosterRows = (page: Page) => button(page, /^\d+ .*\sGP/);

export const rosterRow = (page: Page, numberAndName: string) =>
  button(page, new RegExp(`^${numberAndName}, `));

export const importRow = (page: Page, numberAndName: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${numberAndName}, `) });

export async function pasteList(page: Page, list: string) {
  await tap(page, 'Paste a list');
  await field(page, 'Your list').fill(list);
}

export const openSeasons = (page: Page) => page.getByRole('button', { name: /^Season / }).tap();

export async function fillPlayer(page: Page, firstName, lastName, jersey) {
  await field(page, 'First name').fill(firstName);
  await field(page, 'Last name').fill(lastName);
  await field(page, 'Jersey number').fill(jersey);
}

export async function addPlayerByHand(page: Page, firstName, lastName, jersey) {
  await tap(page, 'Add player');
  await fillPlayer(page, firstName, lastName, jersey);
  await tap(page, 'Save');
}

/** A real touch, from the right of `row`. */
export async function swipe(page: Page, row, { dx = 0, dy = 0 }) {
  await row.waitFor();
  const finger = await pointerOn(page);
  await row.scrollIntoViewIfNeeded();
  const box = await row.boundingBox();
  const from = { x: box.x + box.width - 40, y: box.y + box.height / 2 };
  await finger.flick(from, { x: from.x + dx, y: from.y + dy });
  await finger.release();
}
