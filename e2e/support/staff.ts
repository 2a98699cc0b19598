import type { Page } from '@playwright/test';
import { clientOf } from '../../apps/api/test/support/client';
import { field, tap } from './app';

/** The API as one of the sample's people, on a device of their own. */
export const apiAs = (server, person) => clientOf(server.url, person.token);

export async function joinWithCode(page: Page, code: string) {
  await tap(page, 'Join with a code');
  await field(page, 'Invite code').fill(code);
  await tap(page, 'Join team');
}

/** A queued edit, from the Staff tab. */
export async function renameTeam(page: Page, name: string) {
  await tap(page, 'Edit team');
  await field(page, 'Team name').fill(name);
  await tap(page, 'Save');
}

export const storedText = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
