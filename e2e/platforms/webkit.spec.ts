import { expect, test } from '@playwright/test';
import { seedSampleTeam } from '../../apps/api/src/demo/sampleTeam';
import { startStandIn } from '../../apps/api/test/support/standIn';
import { rosterApi } from '../support/roster';
import { openWebKit } from './webkit';

test('in WebKit, a coach adds a player, and tracks a game through a reload', async () => {
  const server = await startStandIn();
  const sample = await seedSampleTeam(server.url);
  const api = rosterApi(server, sample);
  const browser = await openWebKit();
  const { click, type, expectControl } = browser;
  try {
    await browser.open(server.url);
    await type('Email', sample.coach.email);
    await type('Password', sample.coach.password);
    await click('Sign in');
    await click('Wolves U14');

    await click('Add player');
    await type('First name', 'Ada');
    await type('Last name', 'Quill');
    await type('Jersey number', '0');
    await click('Save and add another');
    await click('Close');
    await expect
      .poll(() => api.playersOf(sample.seasonId))
      .toContainEqual(expect.objectContaining({ firstName: 'Ada', lastName: 'Quill', jersey: 0 }));

    await browser.open(`${server.url}/?screen=GameDetail&gameId=${sample.todayGameId}`);
    await click('Start game mode');
    await click('Start clock');
    await click('Send F2');
    await browser.reload();
    await expectControl('On ice: 19');
    await expectControl('Pause clock');
    await test
      .info()
      .attach('bench', { body: await browser.screenshot(), contentType: 'image/png' });
    await click('End game');
    await click('It ended early');
    await expectControl('19 ');
    await expect
      .poll(() => api.get(`/games/${sample.todayGameId}`), { timeout: 20_000 })
      .toMatchObject({ status: 'final' });
  } finally {
    browser.close();
    await server.close();
  }
});
