import { groupOfLine, GROUPS, LINE_SLOTS, type Group, type LineKey } from '../lines/slots';
import { periodLengthMs } from '../schemas/format';
import { mapGroups, playersOnIce, type GameState, type OnIce } from './gameState';
import { stepOff, stepOn } from './stints';

/** A group's usual spots. Any beyond them hold extra players and close when vacated. */
export const USUAL_SPOTS: Record<Group, number> = { F: 3, D: 2, G: 1 };

const vacate = (onIce: OnIce, playerId: string): OnIce =>
  mapGroups((group) => onIce[group].map((id) => (id === playerId ? null : id)));

function occupy(onIce: OnIce, playerId: string, group: Group, spot: number): OnIce {
  const changed = vacate(onIce, playerId);
  changed[group][spot] = playerId;
  return changed;
}

/** Closes and opens shifts at a reading, which for a late tap is not the current one. */
export function moveShifts(
  state: GameState,
  outgoing: string[],
  incoming: string[],
  clockMs: number,
): GameState {
  const stints = { ...state.stints };
  let { nextSerial } = state;
  for (const playerId of outgoing) {
    const latest = stints[playerId];
    stints[playerId] = latest && stepOff(latest, clockMs);
  }
  for (const playerId of incoming) {
    stints[playerId] = stepOn(stints[playerId], { period: state.period, clockMs }, nextSerial++);
  }
  return { ...state, stints, nextSerial };
}

function changeTo(state: GameState, spots: OnIce, sentGroup?: Group): GameState {
  const onIce = mapGroups((group) =>
    spots[group].filter((id, spot) => id !== null || spot < USUAL_SPOTS[group]),
  );
  const [before, after] = [playersOnIce(state.onIce), playersOnIce(onIce)];
  const outgoing = before.filter((id) => !after.includes(id));
  const incoming = after.filter((id) => !before.includes(id));
  if (outgoing.length + incoming.length === 0) return { ...state, onIce };
  return {
    ...moveShifts(state, outgoing, incoming, state.clockMs),
    onIce,
    sitting: state.sitting.filter((id) => !incoming.includes(id)),
    latestChange: { clockMs: state.clockMs, outgoing, incoming, sentGroup },
  };
}

export function sendLine(state: GameState, line: LineKey): GameState {
  const group = groupOfLine(line);
  let onIce: OnIce = { ...state.onIce, [group]: LINE_SLOTS[line].map(() => null) };
  LINE_SLOTS[line].forEach((slot, spot) => {
    const playerId = state.slots[slot];
    if (playerId && !state.sitting.includes(playerId)) onIce = occupy(onIce, playerId, group, spot);
  });
  const members = (spots: OnIce) => spots[group].filter(Boolean).sort().join();
  if (members(onIce) === members(state.onIce)) return state;
  return {
    ...changeTo(state, onIce, group),
    sent: { ...state.sent, [group]: { line, clockMs: state.clockMs } },
  };
}

export function substitute(state: GameState, playerId: string, replaces: string): GameState {
  const group = GROUPS.find((candidate) => state.onIce[candidate].includes(replaces));
  if (!group || playerId === replaces) return state;
  return changeTo(
    state,
    occupy(state.onIce, playerId, group, state.onIce[group].indexOf(replaces)),
  );
}

export function putOn(
  state: GameState,
  playerId: string,
  group: Group,
  wantedSpot?: number,
): GameState {
  const spots = state.onIce[group];
  if (spots.includes(playerId)) return state;
  const open =
    wantedSpot !== undefined && spots[wantedSpot] === null ? wantedSpot : spots.indexOf(null);
  return changeTo(state, occupy(state.onIce, playerId, group, open < 0 ? spots.length : open));
}

export const takeOff = (state: GameState, playerId: string): GameState =>
  playersOnIce(state.onIce).includes(playerId)
    ? changeTo(state, vacate(state.onIce, playerId))
    : state;

export const sit = (state: GameState, playerId: string): GameState =>
  state.sitting.includes(playerId)
    ? state
    : { ...takeOff(state, playerId), sitting: [...state.sitting, playerId] };

export const bringBack = (state: GameState, playerId: string): GameState =>
  state.sitting.includes(playerId)
    ? { ...state, sitting: state.sitting.filter((id) => id !== playerId) }
    : state;

/** How much earlier the latest change can move before it meets a neighbouring shift. */
export function roomToMoveEarlierMs({ latestChange, stints, period, format }: GameState): number {
  if (!latestChange) return 0;
  const { clockMs, outgoing, incoming } = latestChange;
  const periodStartMs = periodLengthMs(format, period);
  const outgoingStarts = outgoing.map((id) => {
    const stint = stints[id];
    return stint?.period === period && stint.endMs === clockMs ? stint.startMs : clockMs;
  });
  const incomingEnds = incoming.map((id) => {
    const stint = stints[id];
    if (stint?.startMs !== clockMs) return clockMs;
    return stint.previous?.period === period ? (stint.previous.endMs ?? clockMs) : periodStartMs;
  });
  return Math.min(periodStartMs, ...outgoingStarts, ...incomingEnds) - clockMs;
}

export function moveLatestChange(state: GameState, byMs: number): GameState {
  const movedMs = Math.min(byMs, roomToMoveEarlierMs(state));
  if (!state.latestChange || movedMs <= 0) return state;
  const { clockMs, outgoing, incoming, sentGroup } = state.latestChange;
  const earlierMs = clockMs + movedMs;
  const unchanged = moveShifts(state, incoming, outgoing, clockMs);
  return {
    ...moveShifts(unchanged, outgoing, incoming, earlierMs),
    latestChange: { ...state.latestChange, clockMs: earlierMs },
    sent: mapGroups((group) =>
      group === sentGroup ? { ...state.sent[group], clockMs: earlierMs } : state.sent[group],
    ),
  };
}
