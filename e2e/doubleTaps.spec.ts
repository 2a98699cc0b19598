import { randomUUID } from 'node:crypto';
import { seedSampleTeam } from '../apps/api/src/demo/sampleTeam';
import { button, doubleTap, field, openSampleTeam, openTab, tap } from './support/app';
import { openBench } from './support/bench';
import { doubleTapEverything } from './support/crawl/crawl';
import { WATCH_EFFECTS } from './support/crawl/view';
import { expect, test } from './support/fixtures';
import { addPlayerByHand, rosterApi } from './support/roster';

/** Keys that are meant to be tapped in runs. */
const REPEATS = /^(\d|Point|Delete a digit)$|\b5 seconds\b/;

const SHARED_BY_TABS = /^(Lines|Schedule|Staff) ›  › (Season #|Roster|Lines|Schedule|Staff)$/;

const at =
  (screen: string, paramsOf = (_sample) => ({})) =>
  async (page, server, sample) => {
    await openSampleTeam(page, server.url, sample.coach);
    await button(page, 'Add player').waitFor();
    await page.goto(`${server.url}/?${new URLSearchParams({ screen, ...paramsOf(sample) })}`);
  };

/** How to reach a screen. One that has no entry here is covered from the screen that leads to it. */
const ENTRIES = {
  SignIn: (page, server) => page.goto(server.url),
  TeamList: at('TeamList'),
  Settings: at('Settings'),
  Roster: at('Roster'),
  Lines: at('Lines'),
  Schedule: at('Schedule'),
  Staff: at('Staff'),
  LineEditor: at('LineEditor', (sample) => ({ lineConfigId: sample.practiceLinesId })),
  GameDetail: at('GameDetail', (sample) => ({ gameId: sample.todayGameId })),
  Summary: at('Summary', (sample) => ({ gameId: sample.finishedGameId })),
  async ImportRoster(page, server, sample) {
    await rosterApi(server, sample).addSeasonPair(3);
    await at('ImportRoster')(page, server, sample);
  },
  async PasteRoster(page, server, sample) {
    await at('PasteRoster')(page, server, sample);
    await field(page, 'Your list').fill('Hi all!\n70 Bo Li D\n70 Eli Fox D');
  },
  async GameMode(page, server, sample) {
    await openBench(page, server.url, sample.coach);
    await page.clock.resume();
  },
  async RefusedChanges(page, server, sample) {
    await openSampleTeam(page, server.url, sample.coach);
    await button(page, 'Add player').waitFor();
    // The server hears of the colleague's number 98 first.
    await page.context().setOffline(true);
    await addPlayerByHand(page, 'Ana', 'Quill', '98');
    await rosterApi(server, sample).addPlayer(sample.seasonId, 98, 'Bo First');
    await page.context().setOffline(false);
    await tap(page, /Review$/);
  },
};

for (const [screen, enter] of Object.entries(ENTRIES)) {
  test(`a double tap is one tap on every control of ${screen} and its sheets`, async ({
    server,
    newDevice,
  }) => {
    test.slow();
    const { tapped, missed } = await doubleTapEverything({
      async open() {
        const sample = await seedSampleTeam(server.url, { email: `${randomUUID()}@example.com` });
        const page = await newDevice({ serviceWorkers: 'block' });
        await page.addInitScript(WATCH_EFFECTS);
        await enter(page, server, sample);
        return page;
      },
      includes: (other, key) =>
        (other === screen || !(other in ENTRIES)) &&
        (screen === 'Roster' || !SHARED_BY_TABS.test(key)),
    });

    const actedTwice = [...tapped].filter(
      ([, { label, second }]) => second.length > 0 && !REPEATS.test(label),
    );
    expect(actedTwice).toEqual([]);
    expect(missed).toEqual([]);
    // The same watch does see what first taps do.
    const acted = [...tapped.values()].filter(({ first }) => first.length > 0);
    expect(acted.length).toBeGreaterThan(tapped.size / 2);
  });
}

for (const gapMs of [120, 250]) {
  test(`a second touch ${gapMs} ms later doesn’t answer the question, and a deliberate one does`, async ({
    page,
    server,
    sample,
  }) => {
    await page.setViewportSize({ width: 412, height: 915 });
    await openSampleTeam(page, server.url, sample.assistant);
    await openTab(page, 'Staff');
    await doubleTap(page, 'Leave team', gapMs);

    await expect(page.getByRole('dialog')).toBeVisible();
    await tap(page.getByRole('dialog'), /^Leave/);
    await expect(button(page, 'Create your first team')).toBeVisible();
  });
}
