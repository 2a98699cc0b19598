// Makes the docs' pictures from the real app and its sample team.
import { chromium } from '@playwright/test';
import { addEarlierGames } from '../apps/api/src/demo/sampleClub';
import { seedSampleTeam } from '../apps/api/src/demo/sampleTeam';
import { startStandIn } from '../apps/api/test/support/standIn';
import { button, goBack, openSampleTeam, openTab, queueEmptied, tap, text } from './support/app';
import { pick, sendLine, sendNext, wait } from './support/bench';
import { LAUNCH_OPTIONS, PHONE, TOUCH_DEVICE } from './support/browser';
import { tapDeliberately } from './support/phone';
import { centreOf, drag, drawer, pointerOn, slot } from './support/drag';
import { presenceOf } from './support/lines';
import { pasteList, rosterApi } from './support/roster';

const CHANGES = { F2: 48, D2: 9, F3: 37, D3: 14, F4: 26, D1: 30, F1: 11 };
const PASTED = `Hi all, here is our team!
#4 Noah Tremblay (D)
9 Maëlle St. Pierre – centre
Sam D'Amico, goalie
4 Mary-Kate Okafor RW`;

async function main() {
  const [server, browser] = await Promise.all([startStandIn(), chromium.launch(LAUNCH_OPTIONS)]);
  const sample = await seedSampleTeam(server.url);
  const api = rosterApi(server, sample);
  const page = await browser.newPage({ ...TOUCH_DEVICE, viewport: PHONE, deviceScaleFactor: 2 });
  await tapDeliberately(page.context());
  const shoot = async (name: string) => {
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };
  await page.clock.install();
  await api.patch(`/line-configs/${sample.lineConfigId}`, {
    slots: { F4C: null, F4RW: null, F3RW: sample.slots.D3L, G2: null },
    spareSpots: { S1: sample.slots.F4C },
  });
  await openSampleTeam(page, server.url, sample.coach, 'Lines');
  await tap(page, /^Game lines/);
  const hand = await pointerOn(page);
  const target = await centreOf(slot(page, 'F2C'));
  await hand.lift(slot(page, 'F1C'));
  await hand.moveTo({ x: target.x + 28, y: target.y + 16 });
  await shoot('lines');
  await hand.interrupt();
  await goBack(page);
  await api.patch(`/line-configs/${sample.lineConfigId}`, { slots: sample.slots });

  await openTab(page, 'Staff');
  await tap(page, 'Invite staff');
  await tap(page, 'Create invite');
  await shoot('invite');
  await tap(page, 'Close');

  await openTab(page, 'Schedule');
  await tap(page, /at Lynx/);
  await tap(page, /^Who’s here/);
  await presenceOf(page, 19).tap();
  await tap(page, 'Edit lines');
  await drag(page, slot(page, 'F4RW'), drawer(page));
  await shoot('game-lines');
  await goBack(page);
  await goBack(page);

  await tap(page, /vs Bears/);
  await tap(page, 'Ice time summary');
  await shoot('summary');
  await goBack(page);
  await goBack(page);
  await addEarlierGames(server.url, sample);
  await tap(page, 'Season ice time');
  await shoot('season');
  await goBack(page);

  await button(page, /vs Hawks/)
    .first()
    .tap();
  await tap(page, 'Start game mode');
  await tap(page, 'Start clock');
  for (const [line, seconds] of [
    ...Object.entries(CHANGES),
    ...Object.entries(CHANGES),
    ['F2', 44] as const,
  ]) {
    await wait(page, seconds);
    await sendLine(page, line);
  }
  await wait(page, 22);
  await text(page, 'Uploaded').waitFor();
  await shoot('game-mode');
  await tap(page, /^Fix/);
  await shoot('changes');
  await page.getByTestId('period-event').nth(1).tap();
  await shoot('mend');
  await tap(page, 'Close');
  await goBack(page);
  await pick(page, 19);
  await tap(page, 'Sit penalty, hurt');
  await shoot('bench-sit');
  await tap(page.getByRole('dialog'), 'Minor 2:00');
  await wait(page, 45);
  await sendNext(page, 'both');
  await wait(page, 85);
  await text(page, 'Uploaded').waitFor();
  await shoot('bench-box');
  await tap(page, 'End game');
  await tap(page, 'It ended early');
  await queueEmptied(page);

  const firstYear = new Date().getFullYear() + (new Date().getMonth() < 5 ? 0 : 1);
  const seasonId = await api.addSeason(`${firstYear}–${(firstYear + 1) % 100}`, {
    isCurrent: true,
  });
  await api.addPlayer(seasonId, 5, 'Noor Aziz');
  await page.goto(server.url);
  await tap(page, /^Wolves U14/);
  await tap(page, 'Import from season');
  await shoot('import');
  await pasteList(page, PASTED);
  await shoot('paste');
  await Promise.all([browser.close(), server.close()]);
}

void main();
