import { dressedOf, STANDARD_FORMAT, type Entry } from '@hlm/shared';
import type { Page } from '@playwright/test';
import { playSampleGame } from '../../apps/api/src/demo/sampleGame';
import { tap, text } from './app';
import { expect } from './fixtures';
import { apiAs } from './staff';

const THREE_HOURS_MS = 3 * 3600_000;

/** Uploads today's game as the coach tapped it, or as `edit` leaves it, without playing it on screen. */
export async function uploadGame(
  server,
  sample,
  edit: (entries: Entry[]) => Entry[],
  sender = sample.coach,
) {
  const api = apiAs(server, sender);
  const players = dressedOf(await api.get(`/players?seasonId=${sample.seasonId}`));
  const entries = playSampleGame({
    format: STANDARD_FORMAT,
    lineup: { slots: sample.slots, units: {}, players },
    absentIds: [],
    userId: sample.coach.user.id,
    startsAtMs: Date.now() - THREE_HOURS_MS,
  });
  const gameId = sample.todayGameId;
  await api.put(`/sessions/${entries[0].id}`, { gameId, entries: edit(entries) });
}

/** The text that a Share button gives. */
export async function sharedBy(page: Page, label: string): Promise<string> {
  await page.context().grantPermissions(['clipboard-read']);
  await tap(page, label);
  await expect(text(page, 'Copied. Paste it into a message.')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}
