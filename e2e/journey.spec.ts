import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../apps/api/src/server';
import { readSettings } from '../apps/api/src/settings';
import { field, goBack, openTab, queueEmptied, signIn, tap } from './support/app';
import {
  endGame,
  expectSummaryRow,
  expectUploaded,
  freezeTime,
  sendLine,
  wait,
} from './support/bench';
import { drag, slot, spare } from './support/drag';
import { expect, test } from './support/fixtures';

const COACH = { email: 'coach@example.com', password: 'a long password' };
const PLAYERS = [
  ['Ana', 'Novak', 9, 'C', 'F1C'],
  ['Wen', 'Chen', 19, 'C', 'F2C'],
  ['Ida', 'Berg', 2, 'D', 'D1L'],
] as const;

test('a coach goes from sign-up to summary, and it is all there after the server and the app restart', async ({
  page,
  newDevice,
}) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'journey-'));
  let server = await startServer(readSettings({ DATA_DIR, PORT: '0' }));
  try {
    await page.goto(server.url);
    await tap(page, 'Create an account');
    await field(page, 'Your name').fill('Sam Rivera');
    await field(page, 'Email').fill(COACH.email);
    await field(page, 'Password').fill(COACH.password);
    await tap(page, 'Create account');
    await tap(page, 'Create your first team');
    await field(page, 'Team name').fill('Wolves U14');
    await tap(page, 'Create team');

    await tap(page, 'Add player');
    for (const [firstName, lastName, jersey, position] of PLAYERS) {
      await field(page, 'First name').fill(firstName);
      await field(page, 'Last name').fill(lastName);
      await field(page, 'Jersey number').fill(`#${jersey}`);
      await field(page, 'Position').selectOption(position);
      await tap(page, position === 'D' ? 'Save' : 'Save and add another');
    }

    await openTab(page, 'Lines');
    await tap(page, 'Build your first lines');
    await field(page, 'Name').fill('Game lines');
    await field(page, 'Name').press('Enter');
    for (const [, , jersey, , key] of PLAYERS)
      await drag(page, spare(page, jersey), slot(page, key));
    await goBack(page);

    await openTab(page, 'Schedule');
    await tap(page, 'Add game');
    await field(page, 'Opponent').fill('Hawks');
    await tap(page, 'Save game');
    await tap(page, /vs Hawks/);
    await tap(page, 'Start game mode');
    await freezeTime(page);
    await tap(page, 'Start clock');
    await wait(page, 60);
    await sendLine(page, 'F2');
    await wait(page, 30);
    await endGame(page);
    await expectUploaded(page);
    await queueEmptied(page);

    await server.close();
    server = await startServer(readSettings({ DATA_DIR, PORT: new URL(server.url).port }));
    await page.reload();
    const fresh = await newDevice();
    await fresh.goto(server.url);
    await signIn(fresh, COACH);
    await tap(fresh, /^Wolves U14/);
    await openTab(fresh, 'Schedule');
    await tap(fresh, /vs Hawks/);
    await expect(fresh.getByText('Lines as played')).toBeVisible();
    await tap(fresh, 'Ice time summary');
    for (const device of [page, fresh]) {
      await expectSummaryRow(device, 9, '1:00, 1 shift, average 1:00');
      await expectSummaryRow(device, 19, '0:30, 1 shift, average 0:30');
      await expectSummaryRow(device, 2, '1:30, 1 shift, average 1:30');
    }
  } finally {
    await server.close();
    rmSync(DATA_DIR, { recursive: true });
  }
});
