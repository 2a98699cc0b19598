import {
  EMPTY_SLOTS,
  groupOfPosition,
  LINE_KEYS,
  openRecording,
  parseClock,
  POSITIONS,
  record,
  recordedGameOf,
  recordingSchema,
  SLOT_KEYS,
  summarise,
  undo,
  wholeSeconds,
  type BenchAction,
} from '@hlm/shared';
import { z } from 'zod';

const totalsSchema = z.record(
  z.string(),
  z.object({ toiSec: z.number(), shifts: z.number(), avgShiftSec: z.number() }),
);
export type Totals = z.infer<typeof totalsSchema>;

/** One game as a coach would tap it. docs/ice-time.md describes the form. */
export const gameScriptSchema = z.object({
  periodsSec: z.array(z.int().positive()).min(1),
  players: z.record(z.string().regex(/^\d{1,2}$/), z.enum(POSITIONS)),
  lines: z.partialRecord(z.enum(SLOT_KEYS), z.coerce.number().nullable()).default({}),
  steps: z.array(z.string()),
  expect: totalsSchema.optional(),
});
export type GameScript = z.infer<typeof gameScriptSchema>;

const idOfJersey = (jersey: number) =>
  `00000000-0000-4000-8000-${String(jersey).padStart(12, '0')}`;
const jerseyOfId = (playerId: string) => Number(playerId.slice(-12));

function secondsToMs(word = ''): number {
  if (!/^\d+(\.\d+)?$/.test(word)) throw new Error(`"${word}" is not a number of seconds`);
  return Math.round(Number(word) * 1000);
}

function playerOf(script: GameScript, word = '') {
  const jersey = Number(word.replace(/^#/, '') || NaN);
  const position = Object.entries(script.players).find(([key]) => Number(key) === jersey)?.[1];
  if (!position) throw new Error(`No player has the number "${word}"`);
  return { playerId: idOfJersey(jersey), group: groupOfPosition(position) };
}

function actionOf(script: GameScript, [verb, first = '', second]: string[]): BenchAction {
  switch (verb) {
    case 'start':
    case 'pause':
    case 'next':
    case 'end':
      return { type: verb };
    case 'line': {
      const line = LINE_KEYS.find((key) => key === first.toUpperCase());
      if (!line) throw new Error(`"${first}" is not one of ${LINE_KEYS.join(', ')}`);
      return { type: 'line', line };
    }
    case 'sub':
      return {
        type: 'sub',
        replaces: playerOf(script, first).playerId,
        playerId: playerOf(script, second).playerId,
      };
    case 'on':
      return { type: 'on', ...playerOf(script, first) };
    case 'off':
    case 'sit':
    case 'back':
      return { type: verb, playerId: playerOf(script, first).playerId };
    case 'clock': {
      const clockMs = parseClock(first);
      if (clockMs === null) throw new Error(`"${first}" is not a clock reading`);
      return { type: 'clock', clockMs };
    }
    case 'earlier':
      return { type: 'earlier', byMs: secondsToMs(first) };
    default:
      throw new Error('There is no such step');
  }
}

/** Plays a script through the bench screen's own code, on a fake clock. */
export function playScript(script: GameScript): Totals {
  const placed = Object.entries(script.lines).map(([slot, jersey]) => [
    slot,
    jersey === null ? null : playerOf(script, String(jersey)).playerId,
  ]);
  const ids = { id: idOfJersey(100), gameId: idOfJersey(101), deviceId: 'script' };
  // A script doesn't tell overtimes from periods, and the totals don't depend on it.
  const format = {
    periodsSec: script.periodsSec.slice(0, 3),
    overtimesSec: script.periodsSec.slice(3),
  };
  let wallMs = Date.UTC(2026, 0, 1);
  let recording = openRecording(
    ids,
    format,
    { ...EMPTY_SLOTS, ...Object.fromEntries(placed) },
    wallMs,
  );

  script.steps.forEach((step, index) => {
    const words = step.trim().toLowerCase().split(/\s+/);
    try {
      if (words[0] === 'wait') wallMs += secondsToMs(words[1]);
      else if (words[0] === 'restart')
        recording = recordingSchema.parse(JSON.parse(JSON.stringify(recording)));
      else if (words[0] === 'undo') recording = undo(recording);
      else recording = record(recording, actionOf(script, words), wallMs);
    } catch (cause) {
      throw new Error(`Step ${index + 1}, "${step}": ${(cause as Error).message}`, { cause });
    }
  });

  const rows = summarise(recordedGameOf(recording, wallMs), []).groups.flatMap(
    (group) => group.players,
  );
  return Object.fromEntries(
    rows.map(({ playerId, totalMs, shifts, averageShiftMs }) => [
      jerseyOfId(playerId),
      {
        toiSec: wholeSeconds(totalMs),
        shifts: shifts.length,
        avgShiftSec: wholeSeconds(averageShiftMs ?? 0),
      },
    ]),
  );
}
