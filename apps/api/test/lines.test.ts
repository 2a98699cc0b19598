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
