import { randomUUID } from 'node:crypto';
import { NO_STATS } from '@hlm/shared';
import { fullTeam } from './support/routes';
import { newTeam, PLAYER, refusal, statusesOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team, owner;
beforeEach(async () => {
  owner = await server.signUp();
  team = await newTeam(owner);
});

const taken = (jersey) => refusal(409, `Number ${jersey} is already taken`, 'jersey');
const save = (jersey, by = owner) =>
  by.send('POST', '/players', { id: randomUUID(), seasonId: team.seasonId, jersey, ...PLAYER });
const rosterOf = (seasonId) => owner.get(`/players?seasonId=${seasonId}`);

describe('players', () => {
  test.each([0, 12])('number %i can be held once in a season', async (jersey) => {
    await team.addPlayer(jersey);
    expect(await save(`#${jersey}`)).toMatchObject(taken(jersey));
    const other = await team.addPlayer(99);
    expect(await owner.send('PATCH', `/players/${other}`, { jersey })).toMatchObject(taken(jersey));
    await team.addPlayer(jersey, { seasonId: await team.addSeason() });
  });

  test('of two simultaneous saves of one number, one gets 409', async () => {
    const editor = await team.addStaff();
    for (let jersey = 0; jersey < 10; jersey++) {
      expect(statusesOf(await Promise.all([save(jersey), save(jersey, editor)]))).toEqual([
        201, 409,
      ]);
    }
  });

  test('the database itself refuses a doubled number', async () => {
    await team.addPlayer(1);
    const id = await team.addPlayer(2);
    const update = server.context.storage.db.updateTable('players').set({ jersey: 1 });
    await expect(update.where('id', '=', id).execute()).rejects.toMatchObject({
      message: expect.stringMatching(/unique/i),
    });
  });

  test('archiving frees the number and the slots, and restoring checks the number', async () => {
    const id = await team.addPlayer(12);
    const linesId = await team.addLines({ F1C: id });
    await owner.patch(`/players/${id}`, { archived: true });
    expect((await owner.get(`/line-configs/${linesId}`)).slots.F1C).toBeNull();
    await team.addPlayer(12);
    expect(await owner.send('PATCH', `/players/${id}`, { archived: false })).toMatchObject(
      taken(12),
    );
  });

  test('text is stored as it was typed, and a patch keeps the other fields', async () => {
    const fields = { firstName: 'O\'Neil"; --', lastName: '李 Øre 🏒', notes: '{"a":\n1}' };
    const id = await team.addPlayer(7, { ...fields, stats: { G: 3, plusMinus: -2 } });
    await owner.patch(`/players/${id}`, { stats: { A: 1 } });
    expect(await owner.get(`/players/${id}`)).toMatchObject({
      ...fields,
      stats: { GP: 0, G: 3, A: 1, PIM: 0, plusMinus: -2 },
    });
  });

  test('a deleted player leaves their shifts, and their name nowhere', async () => {
    const full = await fullTeam(server.url);
    const path = `/players/${full.playerId}`;
    await full.owner.patch(path, { lastName: 'Zzyzx' }, { 'idempotency-key': 'rename' });
    await full.owner.delete(path);
    expect((await full.snapshot()).lineConfigs[0].slots.F1C).toBeNull();
    const [{ shifts }] = await full.owner.get(`/games/${full.gameId}/sessions`);
    expect(shifts).toMatchObject([{ playerId: full.playerId }]);
    expect(await server.dump()).not.toContain('Zzyzx');
    expect(await full.owner.send('PATCH', path, { jersey: 1 })).toMatchObject(
      refusal(404, 'This player no longer exists'),
    );
  });
});

describe('import', () => {
  const pick = (sourcePlayerId, fields = {}) => ({ id: randomUUID(), sourcePlayerId, ...fields });
  const importInto = (seasonId, players, by = owner, headers = {}) =>
    by.send('POST', `/seasons/${seasonId}/import`, { players }, headers);

  test('copies the chosen players with zero stats and no notes, and leaves the source', async () => {
    const ids = [];
    for (let jersey = 0; jersey < 15; jersey++) {
      ids.push(await team.addPlayer(jersey, { shoots: 'R', notes: 'Quick', stats: { G: 5 } }));
    }
    const source = await rosterOf(team.seasonId);
    const next = await team.addSeason();
    await importInto(
      next,
      ids.slice(0, 10).map((id) => pick(id)),
    );
    expect(await rosterOf(next)).toMatchObject(
      ids.slice(0, 10).map((sourcePlayerId, jersey) => ({
        ...PLAYER,
        jersey,
        shoots: 'R',
        notes: null,
        stats: NO_STATS,
        sourcePlayerId,
      })),
    );
    expect(await rosterOf(team.seasonId)).toEqual(source);
  });

  test('follows the lineage past a rename and a deleted source', async () => {
    const inA = await team.addPlayer(9);
    const [b, c] = [await team.addSeason(), await team.addSeason()];
    const [inB, inC] = [pick(inA), pick(inA)];
    await importInto(b, [inB]);
    await importInto(c, [inC]);
    await owner.patch(`/players/${inB.id}`, { lastName: 'Renamed', jersey: 10 });
    await owner.delete(`/players/${inA}`);

    const again = pick(inB.id);
    expect((await importInto(c, [again])).body.skipped).toEqual({ [again.id]: inC.id });
    await owner.delete(`/players/${inC.id}`);
    await importInto(c, [again]);
    expect(await rosterOf(c)).toMatchObject([{ id: again.id, lastName: 'Renamed' }]);
  });

  test('two staff importing at once make one copy, and a retry still learns its id', async () => {
    const source = await team.addPlayer(9);
    const next = await team.addSeason();
    const editor = await team.addStaff();
    const sends = [owner, editor].map((by) => {
      const picks = [pick(source)];
      return () => importInto(next, picks, by, { 'idempotency-key': 'import' });
    });
    const answers = await Promise.all(sends.map((send) => send()));
    const roster = await rosterOf(next);
    expect(roster).toHaveLength(1);
    expect(answers.flatMap(({ body }) => Object.values(body.skipped))).toEqual([roster[0].id]);
    expect(roster[0].formerIds).toEqual(answers.flatMap(({ body }) => Object.keys(body.skipped)));
    for (const [index, send] of sends.entries()) {
      const { skipped } = answers[index].body;
      expect((await send()).body).toMatchObject({ repeated: true, skipped });
    }
  });

  test('a failure half-way imports nothing', async () => {
    const [first, second] = [await team.addPlayer(1), await team.addPlayer(2)];
    const next = await team.addSeason();
    await team.addPlayer(50, { seasonId: next });
    const stranger = await (await newTeam(await server.signUp())).addPlayer(3);
    const before = await server.dump();

    expect(await importInto(next, [pick(first), pick(second, { jersey: 50 })])).toMatchObject(
      taken(50),
    );
    expect(await importInto(next, [pick(first), pick(stranger)])).toMatchObject(
      refusal(404, /not on a team that you can edit/, 'sourcePlayerId'),
    );
    // This one fails in the database, after the first row is in.
    expect(await importInto(next, [pick(first), pick(second, { id: stranger })])).toMatchObject(
      refusal(409, /id is already in use/),
    );
    expect(await server.dump()).toBe(before);
  });
});

describe('seasons', () => {
  const currentIds = async () =>
    (await team.snapshot()).seasons.filter(({ isCurrent }) => isCurrent).map(({ id }) => id);

  test('exactly one is current, through every change', async () => {
    const next = await team.addSeason({ isCurrent: true });
    expect(await currentIds()).toEqual([next]);
    await owner.patch(`/seasons/${team.seasonId}`, { isCurrent: true });
    expect(await currentIds()).toEqual([team.seasonId]);
    await owner.delete(`/seasons/${team.seasonId}`);
    expect(await currentIds()).toEqual([next]);
    expect((await owner.send('DELETE', `/seasons/${next}`)).status).toBe(409);
  });

  test('a deleted season takes its records along, and names each', async () => {
    const full = await fullTeam(server.url);
    expect((await full.owner.delete(`/seasons/${full.seasonId}`)).removed).toEqual({
      seasons: [full.seasonId],
      players: [full.playerId],
      lineConfigs: [full.linesId],
      games: [full.gameId],
      sessions: [full.sessionId],
    });
    expect(await server.dump()).not.toContain(full.sessionId);
  });
});
