import { allIdsOf, inSeason, openClashes, playerName, Refusal, SLOT_KEYS } from '@hlm/shared';
import { signUp } from '../../../../apps/api/test/support/client';
import { follow } from '../../../../apps/api/test/support/socket';
import { startStandIn } from '../../../../apps/api/test/support/standIn';
import { newTeam } from '../../../../apps/api/test/support/team';
import { lostSeasonOf } from '../../src';
import { openDevice, until, type Device } from '../support/device';
import { inIdOrder, rosterActions } from '../support/rosterActions';
import { diceFor, type Dice } from './dice';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Array.from(
  { length: Number(process.env.SEEDS ?? 5) },
  (_, index) => FIRST_SEED + index,
);
const STEPS = 70;

// Few people, numbers and labels, so that staff keep running into each other's work.
const PEOPLE = Array.from({ length: 9 }, (_, n) => ({ firstName: `F${n}`, lastName: `L${n}` }));
const JERSEYS = 12;
const LABELS = ['2026–27', '2027–28'];

let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

/** Does one thing that the roster's screens allow. It may throw a rule's refusal. */
function act(device: Device, teamId: string, { below, chance, oneOf }: Dice) {
  const coach = rosterActions(device, teamId);
  const { seasons, players, lineConfigs } = coach.data();
  const seasonId = (chance(70) ? seasons.at(-1)! : oneOf(seasons)).id;
  const roster = inSeason(players, seasonId);
  const [player, lines] = [oneOf(roster), oneOf(inSeason(lineConfigs, seasonId))];
  const typeIn = () => {
    const person = oneOf(PEOPLE);
    if (!roster.some((other) => playerName(other) === playerName(person)))
      coach.addPlayer(seasonId, { ...person, jersey: below(JERSEYS) });
  };
  const importSome = () => {
    const from = oneOf(Object.values(device.state().teams).flatMap((team) => team.seasons));
    if (from.id !== seasonId)
      coach.importSeason(from.id, seasonId, { wants: () => chance(70), withLines: chance(50) });
  };
  const startSeason = () => {
    const label = oneOf(LABELS);
    if (!seasons.some((season) => season.label === label)) coach.startSeason(label);
  };
  oneOf([
    typeIn,
    typeIn,
    importSome,
    importSome,
    startSeason,
    () => player && coach.changePlayer(player.id, { jersey: below(JERSEYS) }),
    () => player && coach.changePlayer(player.id, { archived: !player.archived }),
    () => player && chance(40) && coach.deletePlayer(player),
    () => player && lines && coach.place(lines.id, { [oneOf(SLOT_KEYS)]: player.id }),
    () => chance(15) && coach.deleteSeason(seasonId),
    () => answer(coach, oneOf(coach.clashes())),
  ])();
}

/** Answers truthfully: here, people are told apart by their names. */
function answer(coach, clash) {
  if (!clash) return;
  const { player, namesake } = clash;
  if (!namesake) coach.changePlayer(player.id, { jersey: player.jersey });
  else if (playerName(player) === playerName(namesake)) coach.merge(clash);
  else coach.changePlayer(player.id, { namesakeId: null });
}

const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test.each(SEEDS)('nobody is doubled or lost (seed %i)', async (seed) => {
  const [dice, network] = [diceFor(seed), diceFor(-seed)];
  const team = await newTeam(await signUp(server.url));
  const staff = [team.owner, await team.addStaff(), await team.addStaff()];
  const otherTeam = await newTeam(team.owner);
  const slots = {};
  for (const [jersey, person] of PEOPLE.slice(0, 6).entries())
    slots[SLOT_KEYS[jersey]] = await team.addPlayer(jersey, person);
  await team.addLines(slots);
  for (const [jersey, person] of PEOPLE.slice(4).entries())
    await otherTeam.addPlayer(jersey, person);

  const witness = await follow(team.owner, team.id);
  const devices: Device[] = [];
  const launch = async (index: number) => {
    const { token, id } = staff[index];
    const { items } = devices[index] ?? {};
    await devices[index]?.syncClient.close();
    devices[index] = await openDevice(server.url, { token, user: { id } }, { items });
  };
  const syncAll = async () => {
    for (const device of [...devices, ...devices]) await device.syncClient.refresh();
  };
  /** Each id that a device showed, and so that a game could name, with the person it stood for. */
  const shown = new Map<string, string>();
  /** The ids that someone saw and agreed to delete. */
  const deletable = new Set<string>();
  const isOffline = staff.map(() => dice.chance(50));

  try {
    for (const index of staff.keys()) await launch(index);
    await syncAll();
    server.switchboard.set(({ headers }) => {
      if (isOffline[staff.findIndex(({ token }) => headers.authorization === `Bearer ${token}`)])
        return { drop: 'before' };
      return network.chance(10) ? { drop: 'after' } : undefined;
    });
    for (let step = 0; step < STEPS; step++) {
      const index = dice.below(staff.length);
      const device = devices[index];
      try {
        act(device, team.id, dice);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      const { teams, queue } = device.state();
      for (const player of teams[team.id].players) shown.set(player.id, playerName(player));
      for (const { write } of queue)
        if ('covers' in write) write.covers?.forEach((id) => deletable.add(id));
      if (dice.chance(15)) isOffline[index] = !isOffline[index];
      if (dice.chance(5)) await launch(index);
      if (dice.chance(60)) await devices[index].syncClient.refresh();
    }

    server.switchboard.clear();
    await syncAll();
    // Whatever was meant for a deleted season brings it back.
    for (const device of devices) {
      for (const entry of device.state().refused)
        if (lostSeasonOf(device.state(), entry)) rosterActions(device, team.id).bringBack(entry);
      await syncAll();
    }
    // The others send what waited for a season only on learning that it is back.
    await syncAll();
    const owner = rosterActions(devices[0], team.id);
    // An archived player is asked about only on returning to the roster.
    for (const { id, archived } of owner.data().players)
      if (archived)
        await team.owner.patch(`/players/${id}?settleClashes=true`, { archived: false });
    await syncAll();
    while (owner.clashes().length > 0) answer(owner, owner.clashes()[0]);
    await syncAll();

    const truth = await team.snapshot();
    await until(() => witness.pushes.at(-1)!.revision === truth.revision);
    for (const device of devices)
      expect(inIdOrder(device.state().teams[team.id])).toEqual(inIdOrder(truth));
    expect(openClashes(truth.players)).toEqual([]);
    expect(repeatsIn(truth.seasons.map(({ label }) => label))).toEqual([]);
    expect(repeatsIn(truth.players.map((player) => player.seasonId + playerName(player)))).toEqual(
      [],
    );
    expect(repeatsIn(truth.players.map(({ seasonId, jersey }) => seasonId + jersey))).toEqual([]);

    const everSaved = witness.pushes.flatMap(({ changed }) => changed?.players ?? []);
    const nameNow = (id) =>
      playerName(truth.players.find((player) => allIdsOf(player).includes(id)));
    const wasDeleted = (id) =>
      deletable.has(id) ||
      everSaved.some((player) => player.formerIds.includes(id) && deletable.has(player.id));
    expect([...shown].filter(([id, name]) => nameNow(id) !== name && !wasDeleted(id))).toEqual([]);
    for (const config of truth.lineConfigs) {
      const placed = Object.values(config.slots).filter(Boolean);
      const rosterIds = inSeason(truth.players, config.seasonId).map(({ id }) => id);
      expect([repeatsIn(placed), placed.filter((id) => !rosterIds.includes(id))]).toEqual([[], []]);
    }
  } finally {
    server.switchboard.clear();
    witness.socket.terminate();
    devices.forEach((device) => device.kill());
  }
});
