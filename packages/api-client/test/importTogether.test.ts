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

describe('a season that a colleague deleted', () => {
  const contentsOf = ({ players, lineConfigs, games }, seasonId) =>
    [players, lineConfigs, games].map((records) => inSeason(records, seasonId));

  test('comes back from one card with all that was done in it, and the source stays as it was', async () => {
    const typedId = await team.addPlayer(40, { ...ROOKIE, seasonId: intoId, notes: 'Nut allergy' });
    await reconnect();
    failCoach({ drop: 'before' });
    const source = contentsOf(await team.snapshot(), fromId);
    coach.changePlayer(typedId, { stats: { G: 1 } });
    const { players, lineConfigs } = coach.importSeason(fromId, intoId, { withLines: true });
    coach.changePlayer(players[0].id, { jersey: 71, stats: { G: 9 } });
    coach.place(lineConfigs[0].id, { G2: typedId });
    colleague.deleteSeason(intoId);
    await reconnect();
    await coach.syncClient.close();
    coach = await launch(account, coach.items);

    expect(coach.refused()).toMatchObject([{ dependants: [{}, {}, {}] }]);
    coach.bringBack();
    expect(coach.roster()).toHaveLength(16);
    await expectSettled();
    expect(contentsOf(await team.snapshot(), fromId)).toEqual(source);
    expect(await savedPlayer(typedId)).toMatchObject({ notes: 'Nut allergy', stats: { G: 1 } });
    expect(await savedPlayer(players[0].id)).toMatchObject({ jersey: 71, stats: { G: 9 } });
    expect((await savedSlots(lineConfigs[0].id)).G2).toBe(typedId);
    expect(coach.data().seasons.map(({ label }) => label)).toEqual(['2025–26', 'Next']);
    expect([...coach.items.keys()].join()).not.toContain('kept-seasons');
  });

  test('joins the one that the colleague has started in its place', async () => {
    coach.importSeason(fromId, intoId);
    coach.changePlayer(coach.wearing(9).id, { notes: 'Captain' });
    colleague.deleteSeason(intoId);
    intoId = colleague.startSeason('Next');
    colleague.importSeason(fromId, intoId);
    await reconnect();
    coach.bringBack();
    await expectSettled();
    expect(numbersOf(await savedRoster())).toEqual(ONE_TO_15);
    expect(colleague.wearing(9).notes).toBe('Captain');
  });

  test('comes back under its label on a device that has no copy of it', async () => {
    coach.addPlayer(intoId, { ...ROOKIE, jersey: 40 });
    colleague.deleteSeason(intoId);
    await reconnect();
    await coach.syncClient.close();
    coach = await launch(
      account,
      new Map([...coach.items].filter(([key]) => !key.includes('kept'))),
    );
    coach.bringBack();
    await expectSettled();
    expect([coach.data().seasons[1].label, await savedRoster()]).toMatchObject(['Next', [ROOKIE]]);
  });

  test('takes all that waited for it once someone else has brought it back', async () => {
    const goneId = await team.addPlayer(40, { ...ROOKIE, seasonId: intoId });
    await reconnect();
    failCoach({ drop: 'before' });
    coach.changePlayer(goneId, { notes: 'Captain' });
    coach.importSeason(fromId, intoId);
    await team.owner.delete(`/seasons/${intoId}`);
    await reconnect();
    expect(coach.refused()).toMatchObject([{ dependants: [{}] }]);
    await coach.syncClient.close('cache');

    const season = { id: intoId, teamId: team.id, label: 'Next' };
    await team.owner.post('/seasons/restore', { season, players: [] });
    coach = await launch(account, coach.items);
    await coach.sync();
    expect(numbersOf(await savedRoster())).toEqual(ONE_TO_15);
    expect(coach.refused()).toMatchObject([
      { write: { id: goneId }, subjectName: '40 Noa Weiss', dependants: [] },
    ]);
  });

  test('holds up no import from it', async () => {
    coach.changePlayer(coach.roster(fromId)[0].id, { notes: 'Captain' });
    coach.importSeason(fromId, intoId);
    colleague.deleteSeason(fromId);
    await reconnect();
    expect(await savedRoster()).toHaveLength(15);
  });
});

test('a season that was renamed before it was sent is not a colleague’s of its first label', async () => {
  const id = coach.startSeason('2027–28');
  coach.edit({ type: 'updateSeason', id, body: { label: 'Spring 2027' } });
  colleague.startSeason('2027–28');
  await reconnect();
  await expectSettled();
  expect(
    coach
      .data()
      .seasons.map(({ label }) => label)
      .slice(2),
  ).toEqual(['2027–28', 'Spring 2027']);
});

test('a new season is never taken for its source, though a colleague gave that its label', async () => {
  intoId = coach.startSeason('2026–27');
  coach.importSeason(fromId, intoId);
  coach.changePlayer(coach.wearing(9).id, { stats: { G: 9 } });
  colleague.edit({ type: 'updateSeason', id: fromId, body: { label: '2026–27' } });
  const source = await savedRoster(fromId);
  await reconnect();
  expect([await savedRoster(fromId), (await savedRoster()).length]).toEqual([source, 15]);
});

test('a near name on the same number is asked about, and Yes adds nobody', async () => {
  const typedId = colleague.addPlayer(intoId, {
    firstName: 'Michael',
    lastName: 'Last11',
    jersey: 11,
  });
  await reconnect();
  const choices = { [coach.roster(fromId)[10].id]: { isSame: true } };
  const { lineConfigs } = coach.importSeason(fromId, intoId, { choices, withLines: true });
  await expectSettled();
  expect(numbersOf(await savedRoster())).toEqual(ONE_TO_15);
  expect(coach.wearing(11)).toMatchObject({ id: typedId, firstName: 'Michael' });
  expect((await savedSlots(lineConfigs[0].id))[SLOT_KEYS[10]]).toBe(typedId);
  expect(coach.importSeason(fromId, intoId).players).toEqual([]);
});

test('a row left unticked as a namesake is imported if a colleague deletes the namesake', async () => {
  colleague.addPlayer(intoId, { ...nameOf(9), jersey: 9 });
  await reconnect();
  failCoach({ drop: 'before' });
  const { lineConfigs } = coach.importSeason(fromId, intoId, { withLines: true });
  expect(coach.roster()).toHaveLength(15);
  colleague.deletePlayer(colleague.wearing(9));
  await reconnect();
  await expectSettled();
  expect(numbersOf(await savedRoster())).toEqual(ONE_TO_15);
  expect((await savedSlots(lineConfigs[0].id))[SLOT_KEYS[8]]).toBe(coach.wearing(9).id);
});

test.each(['first', 'later'])(
  'a player whom both import stays absent, marked by the %s import',
  async (which) => {
    const gameId = await team.addGame({ seasonId: intoId });
    await reconnect();
    failCoach({ drop: 'before' });
    for (const device of [coach, colleague]) device.importSeason(fromId, intoId);
    const marker = which === 'first' ? colleague : coach;
    marker.edit({
      type: 'updateGame',
      id: gameId,
      body: { absent: { [marker.wearing(9).id]: true } },
    });
    await reconnect();
    await expectSettled();
    expect(coach.data().games[0].absentIds).toEqual([coach.wearing(9).id]);
  },
);

test('a mark that names a merged player reaches the one who remains', async () => {
  const gameId = await team.addGame();
  await reconnect();
  failCoach({ drop: 'before' });
  const [merged, kept] = coach.roster(fromId);
  const absentIds = async () => (await team.owner.get(`/games/${gameId}`)).absentIds;
  coach.edit({ type: 'updateGame', id: gameId, body: { absent: { [merged.id]: true } } });
  colleague.merge({ player: merged, namesake: kept });
  await reconnect();
  expect(await absentIds()).toEqual([kept.id]);
  await team.owner.patch(`/games/${gameId}`, { absent: { [merged.id]: false } });
  expect(await absentIds()).toEqual([]);
});

test('two who import one player each keep their note and their stats', async () => {
  for (const device of [coach, colleague]) device.importSeason(fromId, intoId);
  colleague.changePlayer(colleague.wearing(9).id, { notes: 'Nut allergy', stats: { G: 5, A: 1 } });
  coach.changePlayer(coach.wearing(9).id, { notes: 'Captain', stats: { G: 3 } });
  coach.changePlayer(coach.wearing(9).id, { notes: 'Captain in March' });
  await reconnect();
  await expectSettled();
  expect(coach.wearing(9)).toMatchObject({
    notes: 'Nut allergy\nAlso entered: 5 G\nCaptain in March',
    stats: { G: 3, A: 1 },
  });
});

test('an imported player who was also called up by one name keeps the fuller record', async () => {
  coach.importSeason(fromId, intoId);
  coach.changePlayer(coach.wearing(9).id, { position: 'RW', stats: { GP: 4, G: 3 } });
  const callUp = { firstName: 'Call-up', lastName: 'Last9', callUp: true, stats: { GP: 1, A: 1 } };
  const id = colleague.addPlayer(intoId, { ...callUp, jersey: 9 });
  await reconnect();
  coach.merge(coach.clashes()[0]);
  await expectSettled();
  expect(await savedPlayer(id)).toMatchObject({
    ...nameOf(9),
    jersey: 9,
    position: 'RW',
    callUp: false,
    stats: { GP: 4, G: 3, A: 1 },
    notes: 'Also entered: 1 GP',
  });
});

test('No stands against a Yes that arrives later', async () => {
  coach.importSeason(fromId, intoId);
  colleague.addPlayer(intoId, { ...nameOf(9), jersey: 71 });
  await reconnect();
  failCoach({ drop: 'before' });
  coach.merge(coach.clashes()[0]);
  colleague.changePlayer(colleague.clashes()[0].player.id, { namesakeId: null });
  await reconnect();
  expect([coach.roster().length, (await savedRoster()).length]).toEqual([16, 16]);
  expect(coach.refused()).toMatchObject([
    { reason: 'A colleague has answered that these are two players' },
  ]);
});

describe('players who come in two imports take their old slots, in one set of lines', () => {
  const [early, late] = [({ jersey }) => jersey <= 9, ({ jersey }) => jersey > 9];
  async function expectOneFullSet() {
    await expectSettled();
    const sets = inSeason(coach.data().lineConfigs, intoId).map(({ slots }) => placedIn(slots));
    expect(sets).toEqual([ONE_TO_15.map((jersey) => coach.wearing(jersey).id)]);
  }

  test('by one coach, who renamed the lines in between', async () => {
    const [{ id }] = coach.importSeason(fromId, intoId, {
      wants: early,
      withLines: true,
    }).lineConfigs;
    coach.edit({ type: 'updateLineConfig', id, body: { name: 'This year' } });
    coach.importSeason(fromId, intoId, { withLines: true });
    await reconnect();
    await expectOneFullSet();
  });

  test.each([
    [true, true],
    [true, false],
    [false, true],
  ])('by two coaches, who bring the lines: %s and %s', async (first, second) => {
    colleague.importSeason(fromId, intoId, { wants: early, withLines: first });
    coach.importSeason(fromId, intoId, { wants: late, withLines: second });
    await reconnect();
    await expectOneFullSet();
  });

  test('but take no slot that was filled, and put back nobody who was taken off', async () => {
    const [{ id }] = coach.importSeason(fromId, intoId, {
      wants: early,
      withLines: true,
    }).lineConfigs;
    coach.place(id, { [SLOT_KEYS[9]]: coach.wearing(1).id, [SLOT_KEYS[1]]: null });
    coach.importSeason(fromId, intoId);
    await reconnect();
    const jerseys = placedIn(await savedSlots(id)).map(
      (one) => coach.roster().find((player) => player.id === one)!.jersey,
    );
    expect(jerseys).toEqual([3, 4, 5, 6, 7, 8, 9, 1, 11, 12, 13, 14, 15]);
  });
});

test('a player who was left out is asked for a number on returning', async () => {
  const { idsInGame } = importAndPlace();
  const rookieId = colleague.addPlayer(intoId, { ...ROOKIE, jersey: 9 });
  await reconnect();
  coach.changePlayer(idsInGame[8], { archived: true });
  const restore = () => coach.changePlayer(idsInGame[8], { archived: false });
  expect(restore).toThrow('Number 9 is already taken');
  coach.changePlayer(rookieId, { jersey: 40 });
  restore();
  await expectSettled();
  expect(coach.wearing(9).id).toBe(idsInGame[8]);
});

test.each([
  ['player', () => coach.deletePlayer(coach.roster(fromId)[0])],
  ['season', () => coach.deleteSeason(fromId)],
])('deleting a %s asks again if a colleague has since typed a note there', async (_, remove) => {
  const [{ id }] = coach.roster(fromId);
  remove();
  colleague.changePlayer(id, { notes: 'Nut allergy' });
  await reconnect();
  expect([coach.refused(), await savedPlayer(id)]).toMatchObject([
    [{ field: 'covers' }],
    { notes: 'Nut allergy' },
  ]);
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
