import { randomUUID } from 'node:crypto';
import { EMPTY_SLOTS } from '@hlm/shared';
import { newTeam, refusal } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team, ana, leo, path;
beforeEach(async () => {
  team = await newTeam(await server.signUp());
  [ana, leo] = [await team.addPlayer(9), await team.addPlayer(17)];
  path = `/line-configs/${await team.addLines({ F1C: ana, F2C: leo })}`;
});

const place = (slots, by = team.owner) => by.send('PATCH', path, { slots });
const expectSlots = async (slots) =>
  expect((await team.owner.get(path)).slots).toEqual({ ...EMPTY_SLOTS, ...slots });

test('a placed player leaves their other slot', async () => {
  await place({ F3C: ana });
  await expectSlots({ F2C: leo, F3C: ana });
});

test('a swap is one write', async () => {
  await place({ F1C: leo, F2C: ana });
  await expectSlots({ F1C: leo, F2C: ana });
});

test('simultaneous edits both stand, and a player ends in one slot', async () => {
  const editor = await team.addStaff();
  const answers = await Promise.all([place({ D1L: ana, F2C: null }), place({ G1: ana }, editor)]);
  const last = answers[0].body.revision > answers[1].body.revision ? 'D1L' : 'G1';
  await expectSlots({ [last]: ana });
});

test('a player deleted while the edit waited leaves the slot empty', async () => {
  await team.owner.delete(`/players/${ana}`);
  await place({ F2C: ana, F1C: leo });
  await expectSlots({ F1C: leo });
});

test('a player of another season or team, or of none, is refused', async () => {
  const strangers = [
    await team.addPlayer(1, { seasonId: await team.addSeason() }),
    await (await newTeam(team.owner)).addPlayer(1),
    randomUUID(),
  ];
  for (const stranger of strangers) {
    expect(await place({ G1: stranger })).toMatchObject(
      refusal(422, /not on this season/, 'slots.G1'),
    );
  }
  await expectSlots({ F1C: ana, F2C: leo });
});

test('deleting lines detaches them from their games, and recordings keep their copy', async () => {
  const gameId = await team.addGame({ lineConfigId: path.split('/')[2] });
  await team.addSession(gameId);
  await team.owner.delete(path);
  expect((await team.owner.get(`/games/${gameId}`)).lineConfigId).toBeNull();
  const [{ bench }] = await team.owner.get(`/games/${gameId}/sessions`);
  expect(bench).toMatchObject({ slots: { F1C: ana, F2C: leo }, onIce: { F: [null, ana, null] } });
});

describe('units', () => {
  const units = async () => (await team.owner.get(path)).units;
  beforeEach(() => team.owner.patch(path, { units: { PP1F1: ana, PP1D1: leo, PK1F1: ana } }));

  test('a player may be in several, and moves within one', async () => {
    await team.owner.patch(path, { units: { PP1F2: ana, PP1D1: null } });
    expect(await units()).toEqual({ PP1F2: ana, PK1F1: ana });
    await expectSlots({ F1C: ana, F2C: leo });
  });

  test('one player twice in a unit is refused', async () => {
    const answer = await team.owner.send('PATCH', path, { units: { PK2F1: ana, PK2D1: ana } });
    expect(answer.body).toMatchObject({ message: /only one spot/, field: 'units' });
  });

  test('archived and deleted players leave them', async () => {
    await team.owner.patch(`/players/${ana}`, { archived: true });
    expect(await units()).toEqual({ PP1D1: leo });
    await team.owner.delete(`/players/${leo}`);
    expect(await units()).toEqual({});
  });
});

test('a spare leaves their slot, and an archived spare leaves the lines', async () => {
  await team.owner.patch(path, { spareSpots: { S1: ana } });
  expect(await team.owner.get(path)).toMatchObject({
    slots: { F1C: null },
    spareSpots: { S1: ana },
  });
  await team.owner.patch(`/players/${ana}`, { archived: true });
  expect((await team.owner.get(path)).spareSpots).toEqual({});
});

test('a player can’t be given a slot and be a spare at once', async () => {
  const both = { slots: { F3C: ana }, spareSpots: { S1: ana } };
  expect(await team.owner.send('PATCH', path, both)).toMatchObject(
    refusal(422, 'A player can’t both fill a slot and be a spare', 'spareSpots'),
  );
});

describe('a game', () => {
  let game, sharedId;
  beforeEach(async () => {
    sharedId = path.split('/').at(-1);
    game = `/games/${await team.addGame({ lineConfigId: sharedId })}`;
  });

  async function giveOwnLines(name) {
    const id = await team.addLines({}, { name, madeForGameId: game.split('/').at(-1) });
    await team.owner.patch(game, { lineConfigId: id });
    return id;
  }
  const names = async () => (await team.snapshot()).lineConfigs.map(({ name }) => name);

  test('with a score keeps the lines that it was played with, until the score goes', async () => {
    await team.owner.patch(game, { scoreFor: 2, scoreAgainst: 1 });
    await place({ F1C: leo, F2C: ana });
    await team.owner.patch(game, { scoreFor: 3, scoreAgainst: 1 });
    await team.owner.delete(path);
    expect((await team.owner.get(game)).playedLines.slots).toMatchObject({ F1C: ana, F2C: leo });
    await team.owner.patch(game, { scoreFor: null, scoreAgainst: null });
    expect((await team.owner.get(game)).playedLines).toBeNull();
  });

  test('renames the lines that are named after it, and takes them along when deleted', async () => {
    for (const name of ['vs Hawks', 'vs Hawks, Jan 31, 2026', 'Playoff']) await giveOwnLines(name);
    await team.owner.patch(game, { opponent: 'Owls', homeAway: 'away' });
    expect(await names()).toEqual(['Game lines', 'at Owls', 'at Owls, Jan 31, 2026', 'Playoff']);
    await team.owner.delete(game);
    expect(await names()).toEqual(['Game lines']);
  });

  test('that is deleted leaves its lines to another game that uses them', async () => {
    await team.addGame({ lineConfigId: await giveOwnLines('vs Hawks') });
    await team.owner.delete(game);
    expect(await names()).toEqual(['Game lines', 'vs Hawks']);
  });

  test('keeps two coaches’ changes to different settings', async () => {
    await team.owner.patch(game, { settings: { periodsSec: [900, 900] } });
    await (await team.addStaff()).patch(game, { settings: { shiftSec: 45, minorSec: 90 } });
    const format = { periodsSec: [900, 900], overtimesSec: [300], shiftSec: 45, minorSec: 90 };
    expect((await team.owner.get(game)).format).toEqual(format);
    expect((await team.snapshot()).team.lastFormat).toEqual(format);
  });

  test('keeps two coaches’ call-ups, and follows one who is merged', async () => {
    const bo = await team.addPlayer(99, { firstName: ' ', lastName: 'Bo', callUp: true });
    const kim = await team.addPlayer(98, { callUp: true });
    await team.owner.patch(game, { callUps: { [bo]: { jersey: 9 } } });
    await team.owner.patch(game, { callUps: { [kim]: {} } });
    await team.owner.post(`/players/${kim}/merge`, { intoId: leo });
    expect((await team.owner.get(game)).callUps).toEqual({ [bo]: { jersey: 9 }, [leo]: {} });
    await team.owner.patch(game, { callUps: { [kim]: null } });
    expect((await team.owner.get(game)).callUps).toEqual({ [bo]: { jersey: 9 } });
  });
});
