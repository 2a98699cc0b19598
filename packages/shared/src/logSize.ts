import { LIMITS } from './limits';
import { idsNamedIn } from './namedIds';
import { Refusal } from './refusal';
import { remembered } from './remembered';
import { resumed } from './resumed';
import type { Entry } from './schemas/entry';
import type { OnIce } from './schemas/shift';
import type { Tap } from './schemas/tap';

/*
 * A replay takes a step for each tap. Each step looks at every player, and each fit or mend goes
 * back over every step. So its cost is the steps times a breadth, in which a player counts as 1.
 */

/** What a step costs with nobody to look at. */
const LEAST_BREADTH = 20;
const SLIGHT = 0.1;
const FIT = 0.25;
const SHIFTS_A_STEP = 4;

const GOING_BACK = new Set<Entry['type']>([
  ...(['set', 'nudge', 'missed', 'replace', 'discard'] as const),
  ...(['correct', 'saveShift', 'deleteShift'] as const),
]);

function breadthOfEntry(entry: Entry): number {
  if (entry.type === 'retime') return SLIGHT * entry.moves.length;
  if (entry.type === 'fit' || 'finish' in entry || 'rink' in entry) return FIT;
  return GOING_BACK.has(entry.type) ? SLIGHT : 0;
}

function breadthOfTap(tap: Tap): number {
  if (tap.type === 'sit') return tap.forMs === undefined ? 0 : 1;
  return tap.type === 'penalty' ? SLIGHT : 0;
}

/** Those who can take part, and those who are only listed, as the rest of a roster is. */
function namedBy(part: Entry | Tap): { playing?: object; listed?: string[] } {
  switch (part.type) {
    case 'open': {
      const { players, ...playing } = part.lineup;
      return { playing, listed: [...Object.keys(players), ...part.absentIds] };
    }
    case 'lineup':
      return { playing: { ...part, players: null }, listed: Object.keys(part.players ?? {}) };
    case 'snapshot': {
      const { slots, onIce, sitting } = part.bench;
      const playing = [slots, onIce, part.shifts.map(({ playerId }) => playerId)];
      return { playing, listed: [...Object.keys(part.players), ...sitting] };
    }
    case 'claim':
      return { playing: part.rink };
    case 'correct':
      return { playing: [part.playerId] };
    case 'saveShift':
      return { playing: [part.shift.playerId] };
    default:
      return 'id' in part ? {} : { playing: part };
  }
}

function iceOf(part: Entry | Tap): Partial<OnIce> | undefined {
  if (part.type === 'send') return { F: part.spots };
  if (part.type === 'claim') return part.rink?.onIce;
  return part.type === 'ice' ? part.onIce : part.type === 'snapshot' ? part.bench.onIce : undefined;
}

export const sizeOfEntry = remembered((entry: Entry) => {
  const taps = 'taps' in entry ? entry.taps : [];
  const parts = [entry, ...taps];
  const named = parts.map(namedBy);
  return {
    bytes: JSON.stringify(entry).length,
    steps: entry.type === 'snapshot' ? entry.shifts.length / SHIFTS_A_STEP : taps.length || 1,
    breadth: taps.reduce((total, tap) => total + breadthOfTap(tap), breadthOfEntry(entry)),
    spots: Math.max(...parts.map((part) => Object.values(iceOf(part) ?? {}).flat().length)),
    playerIds: idsNamedIn(named.map(({ playing }) => playing)),
    listedIds: named.flatMap(({ listed = [] }) => listed),
  };
});

interface Size {
  bytes: number;
  steps: number;
  breadth: number;
  spots: number;
  playerIds: Set<string>;
  listedIds: Set<string>;
  deviceIds: Set<string>;
}

const addedUp = resumed((entries: readonly Entry[], before: Size | undefined): Size => {
  let { bytes = 0, steps = 0, breadth = 0, spots = 0 } = before ?? {};
  const playerIds = new Set(before?.playerIds);
  const listedIds = new Set(before?.listedIds);
  const deviceIds = new Set(before?.deviceIds);
  for (const entry of entries) {
    const size = sizeOfEntry(entry);
    bytes += size.bytes;
    steps += size.steps;
    breadth += size.breadth;
    spots = Math.max(spots, size.spots);
    for (const id of size.playerIds) playerIds.add(id);
    for (const id of size.listedIds) listedIds.add(id);
    deviceIds.add(entry.deviceId);
  }
  return { bytes, steps, breadth, spots, playerIds, listedIds, deviceIds };
});

/** How much some entries come to, found without replaying them. */
export function sizeOfLog(entries: readonly Entry[]): Size {
  const size = addedUp(entries);
  const { playerIds, listedIds, deviceIds } = size;
  const named =
    Math.max(LEAST_BREADTH, playerIds.size) + SLIGHT * (listedIds.size + deviceIds.size);
  return { ...size, breadth: size.breadth + named };
}

/** The first limit that all of a game's entries break, if any. */
export function refusalOfLog(entries: readonly Entry[]): Refusal | undefined {
  const { bytes, steps, breadth, spots, playerIds } = sizeOfLog(entries);
  const mostSteps = Math.floor(LIMITS.replayCost / breadth);
  const broken = (
    [
      [spots, LIMITS.playersOnIce, 'players on the ice'],
      [playerIds.size, LIMITS.playersPerGame, 'players in a game'],
      [entries.length, LIMITS.entriesPerGame, 'entries in a game'],
      [bytes / 1e6, LIMITS.megabytesPerGame, 'MB of entries in a game'],
      [steps, mostSteps, 'taps in a game with this many players, fits and mends'],
    ] as const
  ).find(([count, limit]) => count > limit);
  return broken && new Refusal(422, `The limit is ${broken[1]} ${broken[2]}`);
}

export function mustFitInGame(entries: readonly Entry[]): void {
  const refusal = refusalOfLog(entries);
  if (refusal) throw refusal;
}
