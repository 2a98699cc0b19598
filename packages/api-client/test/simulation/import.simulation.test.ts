import { idsNamedIn, inSeason, Refusal, SLOT_KEYS, SPARE_KEYS, typedStatsLine } from '@hlm/shared';
import { signUp } from '../../../../apps/api/test/support/client';
import { startStandIn } from '../../../../apps/api/test/support/standIn';
import { newTeam } from '../../../../apps/api/test/support/team';
import { covering, lostSeasonOf, Unreachable } from '../../src';
import { openDevice, type Device } from '../support/device';
import { inIdOrder, rosterActions } from '../support/rosterActions';
import { diceFor, SEEDS, type Dice } from './dice';

const STEPS = 90;
const PEOPLE = Array.from({ length: 6 }, (_, n) => ({ firstName: `F${n}`, lastName: `L${n}` }));
const LABELS = ['2026–27', '2027–28'];
const SPOTS = [...SLOT_KEYS.slice(0, 8), ...SPARE_KEYS.slice(0, 2)];

let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

/** Every note and count of goals is typed once, so each can be looked for at the end. */
class Ledger {
  readonly typed: string[] = [];
  /** Whatever a coach saw, and then typed over, deleted or discarded. */
  readonly givenUp = new Set<string>();

  newNote(): string {
    this.typed.push(`note ${this.typed.length + 1}.`);
    return this.typed.at(-1)!;
  }

  newGoals(): number {
    return this.typed.push(`${this.typed.length + 1} G`);
  }

  giveUp(...seen: { notes?; stats? }[]) {
    for (const value of seen.flatMap(valuesIn)) this.givenUp.add(value);
  }
}

const valuesIn = ({ notes, stats }: { notes?; stats? }): string[] =>
  `${notes} ${typedStatsLine(stats ?? {})}`.match(/note \d+\.|\d+ G\b/g) ?? [];

/** Does one thing that the screens allow, in any season but the source. It may throw a refusal. */
function act(device: Device, teamId: string, sourceId: string, dice: Dice, ledger: Ledger) {
  const { below, chance, oneOf } = dice;
  const coach = rosterActions(device, teamId);
  const { seasons, players, lineConfigs, games } = coach.data();
  const season = oneOf(seasons.filter(({ id }) => id !== sourceId));
  const label = oneOf(LABELS);
  const isUnused = !seasons.some((other) => other.label === label);
  if (!season || chance(3)) return isUnused && coach.startSeason(label);
  const seasonId = season.id;
  const roster = inSeason(players, seasonId);
  const [player, other] = [oneOf(chance(50) ? roster.slice(0, 2) : roster), oneOf(roster)];
  const [lines, game] = [oneOf(inSeason(lineConfigs, seasonId)), oneOf(inSeason(games, seasonId))];

  function importSome() {
    const answers = inSeason(players, sourceId).map(({ id }) => [id, { isSame: chance(70) }]);
    const choices = Object.fromEntries(answers);
    coach.importSeason(sourceId, seasonId, {
      wants: () => chance(70),
      withLines: chance(50),
      choices,
    });
  }
  function typeIn() {
    const name = { ...oneOf(PEOPLE), ...(chance(30) && { firstName: 'Nick' }) };
    coach.addPlayer(seasonId, { ...name, jersey: below(9), callUp: chance(30) });
  }
  function writeNote() {
    const isRewritten = chance(25);
    if (isRewritten) ledger.giveUp({ notes: player.notes });
    const kept = isRewritten ? null : player.notes;
    coach.changePlayer(player.id, {
      notes: [kept, ledger.newNote()].filter(Boolean).join('\n'),
    });
  }
  function place() {
    const spot = oneOf(SPOTS);
    const body = { [spot.startsWith('S') ? 'spareSpots' : 'slots']: { [spot]: player.id } };
    coach.edit({ type: 'updateLineConfig', id: lines.id, body });
  }
  function mark() {
    const body = player.callUp
      ? { callUps: { [player.id]: {} } }
      : { absent: { [player.id]: true } };
    const score = chance(30) && { scoreFor: 1, scoreAgainst: 0, lineConfigId: lines?.id };
    coach.edit({ type: 'updateGame', id: game.id, body: { ...body, ...score } });
  }
  function enterGoals() {
    ledger.giveUp({ stats: player.stats });
    coach.changePlayer(player.id, { stats: { G: ledger.newGoals() } });
  }
  function deletePlayer() {
    coach.deletePlayer(player);
    ledger.giveUp(player);
  }
  function deleteSeason() {
    coach.deleteSeason(seasonId);
    ledger.giveUp(...roster);
  }
  const withPlayer = [writeNote, writeNote, enterGoals, enterGoals];
  oneOf([
    importSome,
    importSome,
    typeIn,
    ...(player ? withPlayer : []),
    () => player && lines && place(),
    () => (game ? player && mark() : coach.addGame(seasonId)),
    () => player && chance(30) && coach.merge({ player, namesake: other }),
    () => player && chance(30) && coach.changePlayer(player.id, { archived: !player.archived }),
    () => player && chance(20) && deletePlayer(),
    () =>
      isUnused && chance(30) && coach.edit({ type: 'updateSeason', id: seasonId, body: { label } }),
    () => chance(12) && deleteSeason(),
    () => answerClash(coach, dice),
    () => answerCard(device, teamId, dice, ledger),
  ])();
}

function answerClash(coach, { chance, oneOf }: Dice) {
  const clash = oneOf(coach.clashes());
  if (!clash) return;
  const { player, namesake, suggestion } = clash as never as Record<string, never>;
  const { id } = player;
  if (!namesake) coach.changePlayer(id, chance(50) ? { jersey: suggestion } : { archived: true });
  else if (chance(60)) coach.merge(clash);
  else coach.changePlayer(id, { namesakeId: null });
}

function answerCard(device: Device, teamId: string, { chance }: Dice, ledger: Ledger) {
  const [entry] = device.state().refused;
  if (!entry) return;
  const coach = rosterActions(device, teamId);
  if (lostSeasonOf(device.state(), entry) && chance(75)) return coach.bringBack(entry);
  if (entry.field === 'covers' && chance(50)) {
    const fixed = covering(entry.write, coach.data());
    const ids = ('covers' in fixed && fixed.covers) || [];
    ledger.giveUp(...coach.data().players.filter(({ id }) => ids.includes(id)));
    return device.syncClient.retryRefused(entry.key, fixed);
  }
  for (const { write } of [entry, ...entry.dependants])
    if (write.type === 'updatePlayer') ledger.giveUp(write.body);
  device.syncClient.discardRefused(entry.key);
}

test.each(SEEDS)('an import harms nothing (seed %i)', async (seed) => {
  const [dice, network, ledger] = [diceFor(seed), diceFor(-seed), new Ledger()];
  const team = await newTeam(await signUp(server.url));
  const staff = [team.owner, await team.addStaff(), await team.addStaff()];
  const slots = {};
  for (const [jersey, person] of PEOPLE.entries())
    slots[SLOT_KEYS[jersey]] = await team.addPlayer(jersey, {
      ...person,
      notes: 'Last year',
      stats: { A: 7 },
    });
  await team.addGame({ lineConfigId: await team.addLines(slots) });
  await team.addGame({ seasonId: await team.addSeason() });
  const sourceIn = ({ seasons, players, lineConfigs, games }) => [
    seasons.find(({ id }) => id === team.seasonId).label,
    ...[players, lineConfigs, games].map((records) => inSeason(records, team.seasonId)),
  ];
  const source = sourceIn(await team.snapshot());

  const isOffline = staff.map(() => false);
  const devices: Device[] = [];
  async function launch(index: number) {
    const { token, id } = staff[index];
    await devices[index]?.syncClient.close();
    devices[index] = await openDevice(
      server.url,
      { token, user: { id } },
      {
        items: devices[index]?.items,
        beforeRequest() {
          if (isOffline[index]) throw new Unreachable();
        },
      },
    );
  }
  async function syncAll() {
    for (const device of [...devices, ...devices]) await device.syncClient.refresh();
  }

  try {
    for (const index of staff.keys()) await launch(index);
    await syncAll();
    server.switchboard.set(() => (network.chance(8) ? { drop: 'after' } : undefined));
    for (let step = 0; step < STEPS; step++) {
      const index = dice.below(staff.length);
      if (dice.chance(25)) isOffline[index] = !isOffline[index];
      try {
        act(devices[index], team.id, team.seasonId, dice, ledger);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      if (dice.chance(5)) await launch(index);
      if (dice.chance(70)) await devices[index].syncClient.refresh();
    }
    server.switchboard.clear();
    isOffline.fill(false);
    await syncAll();
    for (const device of devices) {
      while (device.state().refused.length > 0) {
        answerCard(device, team.id, dice, ledger);
        await syncAll();
      }
    }

    const truth = await team.snapshot();
    for (const device of devices) {
      expect(inIdOrder(device.state().teams[team.id])).toEqual(inIdOrder(truth));
      expect(device.state().keptSeasons).toEqual([]);
    }
    expect(sourceIn(truth)).toEqual(source);

    const standing = new Set(truth.players.flatMap(valuesIn));
    const lost = ledger.typed.filter((value) => !standing.has(value) && !ledger.givenUp.has(value));
    expect(lost).toEqual([]);

    const formerIds = new Set(truth.players.flatMap((player) => player.formerIds));
    const players = truth.players.map((player) => ({ ...player, formerIds: [] }));
    expect(idsNamedIn({ ...truth, players }).filter((id) => formerIds.has(id))).toEqual([]);
  } finally {
    server.switchboard.clear();
    devices.forEach((device) => device.kill());
  }
});
