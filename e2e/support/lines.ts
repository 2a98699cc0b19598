import { randomUUID } from 'node:crypto';
import { POSITIONS, SLOT_KEYS } from '@hlm/shared';
import { expect, type Page } from '@playwright/test';
import { clientOf } from '../../apps/api/test/support/client';
import { OFFLINE_BANNER, openSampleTeam, tap, text } from './app';
import { slot } from './drag';

/** The sample's half-filled configuration: F1, F2, D1 and the starter. */
export const PRACTICE = 'Power play practice';

export async function openLines(page: Page, url: string, person, name = PRACTICE) {
  await openSampleTeam(page, url, person, 'Lines');
  await tap(page, new RegExp(`^${name}`));
  await expect(slot(page, 'F1C')).toBeVisible();
}

/** The jersey number in each filled spot of the page that is shown. */
export async function shownLines(page: Page): Promise<Record<string, number>> {
  const labels = await page
    .getByTestId(/^slot-/)
    .filter({ visible: true })
    .evaluateAll((slots) => slots.map((element) => [element.dataset.testid!, element.ariaLabel!]));
  return Object.fromEntries(
    labels.flatMap(([testId, label]) => {
      const jersey = /: (\d+) /.exec(label)?.[1];
      return jersey ? [[testId.replace('slot-', ''), Number(jersey)]] : [];
    }),
  );
}

/** The same, as the server holds them. */
export async function savedLines(url: string, { coach, teamId, practiceLinesId }) {
  const { players, lineConfigs } = await clientOf(url, coach.token).get(
    `/teams/${teamId}/snapshot`,
  );
  const { slots } = lineConfigs.find(({ id }) => id === practiceLinesId);
  const jerseyIn = (key) => players.find(({ id }) => id === slots[key]).jersey;
  return Object.fromEntries(
    SLOT_KEYS.filter((key) => slots[key]).map((key) => [key, jerseyIn(key)]),
  );
}

const PRACTICE_LINES = {
  F1LW: 9,
  F1C: 17,
  F1RW: 27,
  F2LW: 11,
  F2C: 19,
  F2RW: 21,
  D1L: 2,
  D1R: 4,
  G1: 30,
};

/** Expects the practice lines with just these changes. Null is an empty slot. */
export function expectChanges(page: Page, changes: Record<string, number | null>) {
  const filled = Object.entries({ ...PRACTICE_LINES, ...changes }).filter(([, jersey]) => jersey);
  return expect.poll(() => shownLines(page)).toEqual(Object.fromEntries(filled));
}

/** Adds tryouts numbered from 50 up. */
export async function addTryouts(url: string, { coach, seasonId }, count: number) {
  for (let index = 0; index < count; index++) {
    await clientOf(url, coach.token).post('/players', {
      id: randomUUID(),
      seasonId,
      firstName: 'Tryout',
      lastName: `Skater ${index + 1}`,
      jersey: 50 + index,
      position: POSITIONS[index % POSITIONS.length],
    });
  }
}

export async function goOffline(page: Page, server) {
  await page.context().setOffline(true);
  server.switchboard.dropSockets();
  await expect(text(page, OFFLINE_BANNER)).toBeVisible();
}

/** A player's tick under Who's here. */
export const presenceOf = (page: Page, jersey: number) =>
  page.getByRole('checkbox', { name: new RegExp(`^${jersey} .* is here$`) });
