import { randomUUID } from 'node:crypto';
import { inSeason, playerIdResolver, playerName, SLOT_KEYS } from '@hlm/shared';
import { signUp } from '../../../apps/api/test/support/client';
import { startStandIn } from '../../../apps/api/test/support/standIn';
import { newTeam } from '../../../apps/api/test/support/team';
import { openDevice, type Device } from './support/device';
import { inIdOrder, rosterActions } from './support/rosterActions';

// The coach works offline. The colleague is online, and gets to the server first.
let server, team, account, fromId, intoId, coach, colleague;
const devices: Device[] = [];

const nameOf = (jersey) => ({ firstName: `First${jersey}`, lastName: `Last${jersey}` });
const ROOKIE = { firstName: 'Noa', lastName: 'Weiss' };
const ONE_TO_15 = Array.from({ length: 15 }, (_, index) => index + 1);

async function launch({ token, id }, items?) {
  const device = await openDevice(server.url, { token, user: { id, displayName: 'A' } }, { items });
  devices.push(device);
  const sync = () => device.syncClient.refresh();
  await sync();
  const actions = rosterActions(device, team.id);
  const roster = (seasonId = intoId) => inSeason(actions.data().players, seasonId);
  const wearing = (number) => roster().find(({ jersey }) => jersey === number)!;
  return { ...device, ...actions, sync, roster, wearing, refused: () => device.state().refused };
}

const failCoach = (fault, when = (_call) => true) =>
  server.switchboard.set((call) =>
    call.headers.authorization === `Bearer ${account.token}` && when(call) ? fault : undefined,
  );

async function reconnect() {
  await colleague.sync();
  server.switchboard.clear();
  await coach.sync();
  await colleague.sync();
}

beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

beforeEach(async () => {
  server.switchboard.clear();
  team = await newTeam(await signUp(server.url));
  [fromId, intoId] = [team.seasonId, await team.addSeason({ label: 'Next' })];
  const slots = {};
  for (const jersey of ONE_TO_15)
    slots[SLOT_KEYS[jersey - 1]] = await team.addPlayer(jersey, nameOf(jersey));
  await team.addLines(slots, { name: 'Last year' });
  account = await team.addStaff();
  [coach, colleague] = [await launch(account), await launch(team.owner)];
  failCoach({ drop: 'before' });
});

afterEach(() => devices.splice(0).forEach((device) => device.kill()));

const savedRoster = (seasonId = intoId) => team.owner.get(`/players?seasonId=${seasonId}`);
const savedPlayer = (id) => team.owner.get(`/players/${id}`);
const savedSlots = async (id) => (await team.owner.get(`/line-configs/${id}`)).slots;
const placedIn = (slots) => Object.values(slots).filter(Boolean);
const numbersOf = (players) => players.map(({ jersey }) => jersey).sort((a, b) => a - b);

/** The coach imports all 15 and places them. A game on these lines names `idsInGame` for good. */
function importAndPlace() {
  const idsInGame = coach.importSeason(fromId, intoId).players.map(({ id }) => id);
  const slots = Object.fromEntries(idsInGame.map((id, index) => [SLOT_KEYS[index], id]));
  return { idsInGame, linesId: coach.addLines(intoId, 'Tonight', slots) };
}

function expectAllNamed(idsInGame) {
  for (const device of [coach, colleague]) {
    const players = device.roster();
    const currentId = playerIdResolver(players);
    const names = idsInGame.map((id) =>
      playerName(players.find((player) => player.id === currentId(id))),
    );
    expect(names).toEqual(ONE_TO_15.map((jersey) => playerName(nameOf(jersey))));
  }
}

async function expectSettled() {
  await coach.sync();
  await colleague.sync();
  const truth = await team.snapshot();
  for (const device of [coach, colleague]) {
    expect(inIdOrder(device.data())).toEqual(inIdOrder(truth));
    expect([device.refused(), device.clashes()]).toEqual([[], []]);
  }
}

test.each([
  ['the same number', 9],
  ['another number', 71],
])('an imported player whom a colleague typed in with %s can be made one', async (_, jersey) => {
  const { idsInGame, linesId } = importAndPlace();
  coach.changePlayer(idsInGame[8], { notes: 'Captain', stats: { A: 2 } });
  const typedId = colleague.addPlayer(intoId, { ...nameOf(9), jersey, stats: { G: 3 } });
  await reconnect();

  expect(coach.clashes()).toMatchObject([
    { player: { id: idsInGame[8] }, namesake: { id: typedId } },
  ]);
  coach.merge(coach.clashes()[0]);
  await expectSettled();
  expect(await savedRoster()).toHaveLength(15);
  expect(await savedPlayer(typedId)).toMatchObject({
    jersey,
    notes: 'Captain',
    stats: { G: 3, A: 2 },
  });
  expect((await savedSlots(linesId))[SLOT_KEYS[8]]).toBe(typedId);
  expectAllNamed(idsInGame);
  expect(coach.importSeason(fromId, intoId).players).toEqual([]);
});

test('two of one name and number who are not the same player go on to settle the number', async () => {
  const { idsInGame } = importAndPlace();
  colleague.addPlayer(intoId, { ...nameOf(9), jersey: 9 });
  await reconnect();
  coach.changePlayer(idsInGame[8], { namesakeId: null });
  expect(coach.clashes()).toMatchObject([{ player: { id: idsInGame[8] }, wantedJersey: 9 }]);
  coach.changePlayer(idsInGame[8], { jersey: 19 });
  await expectSettled();
  expect(numbersOf(await savedRoster())).toEqual([...ONE_TO_15, 19]);
});

test('a taken number holds up nobody, and the player who is left out keeps their name', async () => {
  const { idsInGame, linesId } = importAndPlace();
  colleague.addPlayer(intoId, { ...ROOKIE, jersey: 9 });
  await reconnect();

  expect(coach.clashes()).toMatchObject([{ player: nameOf(9), wantedJersey: 9 }]);
  expect(placedIn(await savedSlots(linesId))).toEqual(idsInGame);
  expectAllNamed(idsInGame);
  coach.changePlayer(idsInGame[8], { archived: true });
  await expectSettled();
  expect(placedIn(await savedSlots(linesId))).toHaveLength(14);
  expectAllNamed(idsInGame);
});

test('importing again after a clash adds nobody, and the game keeps its players', async () => {
  const { idsInGame } = importAndPlace();
  colleague.addPlayer(intoId, { ...ROOKIE, jersey: 9 });
  await reconnect();
  expect(coach.importSeason(fromId, intoId).players).toEqual([]);
  coach.changePlayer(idsInGame[8], { jersey: coach.clashes()[0].player.jersey });
  await expectSettled();
  expectAllNamed(idsInGame);
});

test('the whole import stays in view while a colleague’s clash is known and it is unsent', async () => {
  const { idsInGame } = importAndPlace();
  colleague.addPlayer(intoId, { ...ROOKIE, jersey: 9 });
  await colleague.sync();
  failCoach({ refuse: 500 }, ({ method }) => method !== 'GET');
  await coach.sync();
  expect(coach.roster()).toHaveLength(16);
  expect(placedIn(inSeason(coach.data().lineConfigs, intoId)[0].slots)).toEqual(idsInGame);
});

test.each([
  ['takes a number', () => colleague.addPlayer(intoId, { ...ROOKIE, jersey: 9 })],
  ['deletes it first', () => colleague.deleteSeason(fromId)],
])(
  'players arrive from a season that the coach then deleted, if a colleague %s',
  async (_, act) => {
    const { idsInGame } = importAndPlace();
    coach.deleteSeason(fromId);
    act();
    await reconnect();
    expect(coach.refused()).toEqual([]);
    expect((await team.snapshot()).seasons).toMatchObject([{ id: intoId }]);
    expectAllNamed(idsInGame);
  },
);

test('deleting a season that was shown as empty is set aside once a colleague has filled it', async () => {
  coach.deleteSeason(intoId);
  colleague.importSeason(fromId, intoId);
  await reconnect();
  expect(await savedRoster()).toHaveLength(15);
  expect(coach.refused()).toMatchObject([
    { field: 'covers', reason: 'A colleague has added to Next since you chose to delete it' },
  ]);
});

test('a number that was changed again before it clashed ends as the later one', async () => {
  const id = coach.addPlayer(intoId, { ...nameOf(40), jersey: 40 });
  coach.changePlayer(id, { jersey: 41 });
  colleague.addPlayer(intoId, { ...ROOKIE, jersey: 40 });
  await reconnect();
  await expectSettled();
  expect((await savedPlayer(id)).jersey).toBe(41);
});

test('the number chosen for a clash stands, with the player’s latest values', async () => {
  const id = coach.addPlayer(intoId, { ...nameOf(40), jersey: 40 });
  coach.changePlayer(id, { jersey: 41, firstName: 'Renamed' });
  colleague.addPlayer(intoId, { ...ROOKIE, jersey: 40 });
  colleague.addPlayer(intoId, { ...nameOf(41), jersey: 41 });
  await reconnect();
  expect(coach.clashes()).toMatchObject([{ player: { firstName: 'Renamed' }, wantedJersey: 41 }]);
  coach.changePlayer(id, { jersey: 50 });
  await expectSettled();
  expect(await savedPlayer(id)).toMatchObject({ jersey: 50, firstName: 'Renamed' });
});

test('players typed in by number after one who clashes keep their own numbers', async () => {
  for (const jersey of [1, 2, 3]) coach.addPlayer(intoId, { ...nameOf(jersey), jersey });
  colleague.addPlayer(intoId, { ...ROOKIE, jersey: 1 });
  await reconnect();
  expect(coach.clashes()).toMatchObject([{ wantedJersey: 1 }]);
});

test('fixing a number doesn’t bring back an older stat', async () => {
  const [{ id }] = coach.roster(fromId);
  coach.changePlayer(id, { jersey: 40, stats: { G: 5 } });
  coach.changePlayer(id, { stats: { G: 6 } });
  colleague.addPlayer(fromId, { ...ROOKIE, jersey: 40 });
  await reconnect();
  expect(await savedPlayer(id)).toMatchObject({ jersey: 1, wantedJersey: 40 });
  coach.changePlayer(id, { jersey: 41 });
  await expectSettled();
  expect(await savedPlayer(id)).toMatchObject({ jersey: 41, stats: { G: 6 } });
});

test('two who start one season and import get one season, one roster and one set of lines', async () => {
  const ownId = coach.startSeason('2026–27');
  const { players, lineConfigs } = coach.importSeason(fromId, ownId, { withLines: true });
  coach.place(lineConfigs[0].id, { G2: players[0].id });
  coach.addPlayer(ownId, { ...ROOKIE, jersey: 40 });
  intoId = colleague.startSeason('2026-27');
  colleague.importSeason(fromId, intoId, { withLines: true });
  await reconnect();

  await expectSettled();
  expect(coach.data().seasons.map(({ label }) => label)).toEqual(['2025–26', 'Next', '2026-27']);
  expect(numbersOf(await savedRoster())).toEqual([...ONE_TO_15, 40]);
  expect(inSeason(coach.data().lineConfigs, intoId)).toMatchObject([
    { name: 'Last year', slots: { G2: coach.wearing(1).id } },
  ]);
  expectAllNamed(players.map(({ id }) => id));
});

test('a restored player whose number was taken stays in their slot', async () => {
  const id = await team.addPlayer(40, { ...nameOf(40), archived: true });
  await reconnect();
  failCoach({ drop: 'before' });
  const linesId = coach.data().lineConfigs[0].id;
  coach.changePlayer(id, { archived: false });
  coach.place(linesId, { G2: id });
  colleague.addPlayer(fromId, { ...ROOKIE, jersey: 40 });
  await reconnect();
  coach.changePlayer(id, { jersey: 41 });
  await expectSettled();
  expect((await savedSlots(linesId)).G2).toBe(id);
});

test('players typed into a season that was deleted wait on one card, and go into another', async () => {
  const ids = [40, 41, 1].map((jersey) =>
    coach.addPlayer(intoId, { ...nameOf(`N${jersey}`), jersey }),
  );
  const linesId = coach.addLines(intoId, 'Tonight', { F1C: ids[1] });
  coach.edit({ type: 'updateSeason', id: intoId, body: { label: 'Renamed' } });
  colleague.deleteSeason(intoId);
  await reconnect();

  const [{ key, write, dependants, subjectName }, ...others] = coach.refused();
  expect([dependants.length, subjectName, others]).toEqual([4, 'the Next season', []]);
  coach.syncClient.retryRefused(key, { ...write, body: { ...write.body, seasonId: fromId } });
  await coach.sync();
  expect((await savedRoster(fromId)).slice(15).map(({ id }) => id)).toEqual(ids);
  expect((await savedSlots(linesId)).F1C).toBe(ids[1]);
  expect(coach.clashes()).toMatchObject([{ wantedJersey: 1 }]);
  expect(coach.data().seasons).toMatchObject([{ label: '2025–26' }]);
});

test('deleting one’s own copy asks before it takes a colleague’s', async () => {
  coach.importSeason(fromId, intoId);
  coach.deletePlayer(coach.wearing(9));
  colleague.importSeason(fromId, intoId);
  const { id } = colleague.wearing(9);
  colleague.changePlayer(id, { stats: { G: 3 } });
  await reconnect();
  expect(await savedPlayer(id)).toMatchObject({ stats: { G: 3 } });
  expect(coach.refused()).toMatchObject([{ write: { type: 'deletePlayer', id }, field: 'covers' }]);
});

test('edits to a player whom a colleague has since merged reach the one who remains', async () => {
  const [merged, kept] = coach.roster(fromId);
  const linesId = coach.data().lineConfigs[0].id;
  coach.changePlayer(merged.id, { notes: 'Captain' });
  coach.place(linesId, { G2: merged.id });
  colleague.merge({ player: merged, namesake: kept });
  await reconnect();
  await expectSettled();
  expect((await savedPlayer(kept.id)).notes).toBe('Captain');
  expect(await savedSlots(linesId)).toMatchObject({ F1LW: null, F1C: null, G2: kept.id });
});

test('edits queued offline follow a colleague’s copies, after a lost answer and a restart', async () => {
  const { idsInGame, linesId } = importAndPlace();
  coach.changePlayer(idsInGame[8], { notes: 'On the bus' });
  colleague.importSeason(fromId, intoId, { wants: ({ jersey }) => jersey > 7 });
  await colleague.sync();
  failCoach({ drop: 'after' }, ({ url }) => url.includes('/import'));
  await coach.sync();
  await coach.syncClient.close();
  server.switchboard.clear();
  coach = await launch(account, coach.items);

  await expectSettled();
  expect(numbersOf(await savedRoster())).toEqual(ONE_TO_15);
  expect(colleague.wearing(9).notes).toBe('On the bus');
  expect(placedIn(await savedSlots(linesId))).toEqual(
    ONE_TO_15.map((jersey) => colleague.wearing(jersey).id),
  );
  expectAllNamed(idsInGame);
});

test('an editor that still holds the unused id saves to the colleague’s copy', async () => {
  const { idsInGame } = importAndPlace();
  colleague.importSeason(fromId, intoId);
  await reconnect();
  coach.changePlayer(idsInGame[8], { stats: { G: 3 } });
  await expectSettled();
  expect(colleague.wearing(9).stats.G).toBe(3);
});

test('a queued import gives the number that was shown, though the source has changed since', async () => {
  coach.importSeason(fromId, intoId);
  colleague.changePlayer(colleague.roster(fromId)[0].id, { jersey: 71 });
  await reconnect();
  expect(numbersOf(await savedRoster())).toEqual(ONE_TO_15);
});

test('an edit to a player whom a colleague deleted doesn’t hold up the import after it', async () => {
  const [player] = coach.roster(fromId);
  coach.changePlayer(player.id, { notes: 'Captain' });
  const { idsInGame } = importAndPlace();
  colleague.deletePlayer(player);
  await reconnect();
  expect(coach.refused()).toMatchObject([{ subjectName: '1 First1 Last1', dependants: [] }]);
  expectAllNamed(idsInGame);
});

test('a player who is set aside stays in view and in use until they can be sent', async () => {
  const setRole = (role) => team.owner.patch(`/memberships/${account.membershipId}`, { role });
  const linesId = coach.data().lineConfigs[0].id;
  const id = coach.addPlayer(fromId, { ...ROOKIE, jersey: 40 });
  coach.place(linesId, { G2: id });
  await setRole('viewer');
  await reconnect();
  await setRole('editor');
  coach.changePlayer(id, { notes: 'Call-up' });
  await coach.sync();

  expect(coach.roster(fromId).at(-1)).toMatchObject({ ...ROOKIE, notes: 'Call-up' });
  expect(coach.data().lineConfigs[0].slots.G2).toBe(id);
  expect(coach.refused()).toMatchObject([{ dependants: [{}, {}] }]);
  coach.syncClient.retryRefused(coach.refused()[0].key);
  await expectSettled();
  expect([(await savedPlayer(id)).notes, (await savedSlots(linesId)).G2]).toEqual(['Call-up', id]);
});

test('a team made offline gets another team’s roster and lines, though that team is then deleted', async () => {
  const [id, seasonId] = [randomUUID(), randomUUID()];
  const body = { id, name: 'Wolves U15', level: 'youth', seasonId, seasonLabel: '2026–27' };
  coach.syncClient.edit(id, { type: 'createTeam', body });
  const moved = rosterActions(coach, id);
  moved.importSeason(fromId, seasonId, { wants: ({ jersey }) => jersey !== 2, withLines: true });
  const shown = moved.data();
  await team.owner.delete(`/teams/${team.id}`);
  await reconnect();

  for (const { players, lineConfigs } of [shown, await account.get(`/teams/${id}/snapshot`)]) {
    expect(numbersOf(players)).toEqual(ONE_TO_15.filter((jersey) => jersey !== 2));
    expect(lineConfigs).toMatchObject([
      { name: 'Last year', slots: { F1LW: players[0].id, F1C: null, F1RW: players[1].id } },
    ]);
  }
});
