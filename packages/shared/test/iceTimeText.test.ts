import {
  gameNotes,
  matchup,
  playerSeasonText,
  seasonIceTime,
  summarise,
  summaryText,
  withNumbersWorn,
} from '../src';
import { playerWith, roster, slots, uuid } from './sample';
import { end, line, next, Phone, start, tap } from './sampleGame';

const HALVES = { periodsSec: [600, 600], overtimesSec: [] };

describe('a game’s notes', () => {
  test('a whole game has none', () => {
    const phone = new Phone().open(0, { format: HALVES });
    phone.play([0, start], [600, next], [610, start], [1210, end]);
    expect(gameNotes(phone.game(1300), true)).toEqual([]);
  });

  test('they name fitted periods, unrecorded stretches and where a live game stands', () => {
    const phone = new Phone().open();
    const rink = { period: 2, clockMs: 570_000, onIce: phone.bench(0).onIce };
    phone.play(
      [0, { type: 'claim', duties: ['clock', 'F', 'D'], rink }],
      [0, start],
      [100, { type: 'fit', clockMs: 500_000 }],
    );
    expect(gameNotes(phone.game(110), false)).toEqual([
      'This is not the recording that counts for the game.',
      'Live: totals up to 8:10 in the 2nd period.',
      'Partial: nobody recorded the 1st period and 20:00 to 9:30 in the 2nd period.',
      'Fitted to the rink’s clock in the 2nd period, so times are estimates.',
    ]);
  });

  test('a game ended before its last period is partial', () => {
    const phone = new Phone().open().play([0, start], [90, end]);
    expect(gameNotes(phone.game(100), true)).toEqual([
      'Partial: the recording ends at 18:30 in the 1st period.',
    ]);
  });
});

test('the shared text labels late, hurt and absent players, with the numbers that they wore', () => {
  const phone = new Phone().open(0, {
    format: { periodsSec: [600], overtimesSec: [] },
    absentIds: [slots.F2C, slots.F4C],
  });
  phone.play(
    [0, start],
    [300, tap({ type: 'sit', playerId: slots.F1C, reason: 'hurt' })],
    [300, tap({ type: 'back', playerId: slots.F2C })],
    [300, line('F2')],
    [600, end],
  );
  const game = phone.game(600);
  const renumbered = roster.map((player) => ({ ...player, jersey: player.jersey + 50 }));
  const text = summaryText('Wolves', summarise(game), withNumbersWorn(renumbered, game.lineup), [
    'A note.',
  ]);
  expect(text).toMatch(/^Wolves\nIce time over 10:00 played\nA note.\n\nForwards/);
  expect(text).toContain('\n2 Player No2: 5:00 (1 shift, avg 5:00), hurt\n');
  expect(text).toContain('\n5 Player No5: 5:00 (1 shift, avg 5:00), late\n');
  expect(text).toContain('\n11 Player No11: absent\n');
  expect(text).toContain('\n7 Player No7: did not play, 3:00 behind\n');
});

describe('a season', () => {
  const time = (serial, iceSec, shareSec, fields = {}) => ({
    playerId: uuid(serial),
    group: 'F',
    iceSec,
    shareSec,
    shifts: iceSec / 60,
    ...fields,
  });
  const gameOn = (day, totals, status = 'final') => ({
    id: uuid(800 + day),
    startsAt: `2026-01-0${day}T19:00:00Z`,
    opponent: `Team ${day}`,
    homeAway: 'home',
    format: HALVES,
    status,
    totals,
  });
  const players = [playerWith(1), playerWith(2), playerWith(3)];
  const season = seasonIceTime(
    [
      gameOn(3, [time(1, 1200, 0, { group: 'G' }), time(2, 0, 0, { attendance: 'absent' })]),
      gameOn(1, [time(1, 900, 600), time(2, 300, 600), time(99, 600, 600)]),
      gameOn(2, [time(1, 600, 600), time(2, 300, 300, { attendance: 'late' })]),
      gameOn(5, [time(2, 120, 120, { unrecordedSec: 600 })]),
      gameOn(4, null, 'scheduled'),
    ],
    players,
  );
  const figures = (row) => [
    row.player.jersey,
    row.gameCount,
    row.partCount,
    row.averageMs / 1000,
    row.behindMs,
  ];

  test('skips absences, and keeps part games out of the average and time in net apart', () => {
    expect(season.trackedGames).toBe(4);
    expect(season.skaters.map(figures)).toEqual([
      [2, 2, 1, 300, 300_000],
      [1, 2, 0, 750, null],
    ]);
    expect(season.goalies.map(figures)).toEqual([[1, 1, 0, 1200, null]]);
  });

  test('a player’s text has their games and nobody else’s', () => {
    expect(playerSeasonText('Player No2', [season.skaters[0]], matchup).split('\n')).toEqual([
      'Player No2',
      '',
      'Ice time: 2 games and 1 partly recorded game, average 5:00 a game, 5:00 behind',
      'vs Team 1: 5:00 in 5 shifts, 5:00 behind',
      'vs Team 2: 5:00 in 5 shifts, late',
      'vs Team 3: absent',
      'vs Team 5: 2:00 in 2 shifts, no record of 10:00 of the game',
      '',
      expect.stringMatching(/^“Behind” is/),
    ]);
  });
});
