import { groupOfLine, groupOfPosition, GROUPS, type Group } from '../../lines/slots';
import { remembered } from '../../remembered';
import { DUTIES, type Duty, type Entry } from '../../schemas/entry';
import type { Dressed, Tap } from '../../schemas/tap';
import { countBefore, groupBy } from '../spans';
import { isDoorClaim, withClockStarted, type Holders } from './duties';
import { besideChanges, isLive, outlineOf, quietMs } from './entryKinds';
import type { Opening } from './plainShifts';

/** Two devices' taps this close together are of one change. */
const SAME_CHANGE_MS = 10_000;

/** Penalties and the strength go with the goalie. Anyone can say who is available. */
function doorsOfTap(tap: Tap, players: Dressed): readonly Group[] {
  const doorOf = (playerId: string) => [groupOfPosition(players[playerId]?.position ?? 'C')];
  if (tap.type === 'ice') return GROUPS.filter((group) => tap.onIce[group]);
  if (tap.type === 'line') return [groupOfLine(tap.line)];
  if (tap.type === 'unit') return ['F', 'D'];
  if (tap.type === 'sub') return doorOf(tap.replaces);
  if (tap.type === 'off') return doorOf(tap.playerId);
  if ('group' in tap) return [tap.group];
  return tap.type === 'sit' || tap.type === 'back' || tap.type === 'lineup' ? [] : ['G'];
}

/** The times just before and just after a moment, from a sorted list. */
function around(times: readonly number[] = [], at: number): [number, number] {
  const index = countBefore(times, (time) => time > at);
  return [times[index - 1] ?? -Infinity, times[index] ?? Infinity];
}

const doorsInGame = remembered(({ lineup }: Opening) =>
  remembered((entry: Entry) =>
    entry.type === 'change' ? entry.taps.flatMap((tap) => doorsOfTap(tap, lineup.players)) : [],
  ),
);

/** What each device did, and when. */
function devicesOf(entries: readonly Entry[], opening: Opening) {
  const doorsOf = doorsInGame(opening);
  const claims = besideChanges(entries).filter(({ type }) => type === 'claim');
  const pickers = new Set(claims.filter(isDoorClaim).map(({ deviceId }) => deviceId));
  const takeovers = claims.filter(
    (claim) => !isDoorClaim(claim) && claim.sessionId === opening.sessionId,
  );
  const byDevice = groupBy(entries.filter(isLive), ({ deviceId }) => deviceId);
  return [...byDevice].map(([deviceId, own]) => {
    const times = own.map(({ at }) => at);
    const doors: Record<Group, number[]> = { F: [], D: [], G: [] };
    for (const entry of own) for (const door of doorsOf(entry)) doors[door].push(entry.at);
    const uses = own.filter(({ type }) => type !== 'change');
    const tookOverAt = takeovers.find((claim) => claim.deviceId === deviceId)?.at ?? Infinity;
    const clock = {
      clockUses: uses.length,
      usesBeforeTakeover: countBefore(uses, ({ at }) => at >= tookOverAt),
    };
    const { sessionId } = own[0] as Entry;
    return { deviceId, sessionId, times, doors, ...clock, hasPicked: pickers.has(deviceId) };
  });
}
type Device = ReturnType<typeof devicesOf>[number];

/**
 * Of those who run a clock, one who picked no door, or else whoever uses it most. A takeover leads
 * from its own moment, so what follows it has no say in who led before.
 */
function timekeeperOf(devices: readonly Device[], countedId: string): Device | undefined {
  const rank = ({ usesBeforeTakeover: uses, hasPicked, sessionId }: Device) =>
    uses === 0 || hasPicked ? uses : 1e9 + Number(sessionId === countedId);
  return [...devices].sort((a, b) => rank(b) - rank(a))[0];
}

export interface Overlaps {
  holders: Holders;
  /** By entry, what another device recorded at the same time. The rest of the entry counts. */
  overruled: ReadonlyMap<string, readonly (Group | 'clock')[]>;
}

/**
 * Every device's taps count. Only where two record one thing at one time does one lead: the
 * latest to claim it, or else the timekeeper.
 */
export function overlapsOf(entries: readonly Entry[], opening: Opening): Overlaps {
  const isShared = outlineOf(entries).deviceIds.size > 1;
  const doorsOf = doorsInGame(opening);
  const devices = isShared ? devicesOf(entries, opening) : [];
  const deviceOf = ({ deviceId }: Entry) => devices.find((device) => device.deviceId === deviceId);
  const quiet = quietMs(opening.format);
  const keeper = timekeeperOf(devices, opening.sessionId);
  const leads: Record<Duty, Device | undefined> = { clock: keeper, F: keeper, D: keeper };
  const heardAt = { clock: -Infinity, F: -Infinity, D: -Infinity };
  const overruled = new Map<string, (Group | 'clock')[]>();
  let holders: Holders = opening.upload ? withClockStarted({}, opening) : {};
  let stoppedBy: string | undefined;

  function isDoorOverruled(entry: Entry, door: Group): boolean {
    const lead = leads[door === 'G' ? 'clock' : door];
    if (!lead || lead.deviceId === entry.deviceId || lead.doors[door].length === 0) return false;
    const [before, after] = around(lead.doors[door], entry.at);
    if (Math.min(entry.at - before, after - entry.at) <= SAME_CHANGE_MS) return true;
    // Two recordings of a whole door are never mixed. Two coaches who share one may take turns.
    const [from, to] = [
      Math.max(before, lead.times[0] ?? 0),
      Math.min(after, lead.times.at(-1) ?? 0),
    ];
    const isInside = from <= entry.at && entry.at <= to && to - from <= quiet;
    return isInside && lead.sessionId !== entry.sessionId;
  }

  /** A phone that wakes after another has carried the game on knows nothing of the clock. */
  function isStale(entry: Entry): boolean {
    const [lastAt] = around(deviceOf(entry)?.times, entry.at - 1);
    const carriedOn = ({ times, clockUses, hasPicked }: Device) => {
      const [before, after] = around(times, entry.at);
      return clockUses > 0 && !hasPicked && before > lastAt && after < Infinity;
    };
    const others = devices.filter(({ deviceId }) => deviceId !== entry.deviceId);
    return entry.type !== 'start' && entry.at - lastAt > quiet && others.some(carriedOn);
  }

  function isClockOverruled(entry: Entry): boolean {
    if (entry.type === 'start' && stoppedBy === entry.deviceId) return false;
    const lead = leads.clock;
    const [before, after] = around(lead === deviceOf(entry) ? [] : lead?.times, entry.at);
    if (entry.type === 'claim') {
      const isPocketed = around(deviceOf(entry)?.times, entry.at)[1] === Infinity;
      return after - before <= quiet && (isPocketed || entry.sessionId !== lead?.sessionId);
    }
    // Ending the game must not stop a colleague who has been recording alongside.
    const isAlongside = before > (deviceOf(entry)?.times[0] ?? Infinity);
    return (
      (entry.type === 'end' && isAlongside ? entry.at : after) - before <= quiet || isStale(entry)
    );
  }

  /** The controls pass to whoever goes on recording once their holder has fallen silent. */
  function note(entry: Entry, duty: Duty, isClaim = false): void {
    const { deviceId, userId, at } = entry;
    const holder = holders[duty]?.deviceId;
    if (isClaim || (holder && holder !== deviceId && at - heardAt[duty] > quiet))
      holders = { ...holders, [duty]: { deviceId, userId } };
    if (holders[duty]?.deviceId === deviceId) heardAt[duty] = at;
  }

  // One device's changes overlap nothing, and pass no duty on.
  for (const entry of isShared ? entries : besideChanges(entries)) {
    if (entry.type === 'claim') {
      if (entry.rink && isClockOverruled(entry)) overruled.set(entry.id, ['clock']);
      const takesLead = entry.sessionId === opening.sessionId || isDoorClaim(entry);
      for (const duty of entry.duties) {
        note(entry, duty, true);
        if (takesLead) leads[duty] = deviceOf(entry);
      }
    } else if (entry.type === 'change') {
      const doors = doorsOf(entry);
      const lost = doors.filter((door) => isDoorOverruled(entry, door));
      if (lost.length > 0) overruled.set(entry.id, lost);
      for (const door of doors) if (door !== 'G' && !lost.includes(door)) note(entry, door);
      if (holders.clock?.deviceId === entry.deviceId) heardAt.clock = entry.at;
    } else if (isLive(entry)) {
      if (isShared && isClockOverruled(entry)) overruled.set(entry.id, ['clock']);
      else if (holders.clock) note(entry, 'clock');
      else if (entry.type === 'start' && (!keeper?.clockUses || keeper === deviceOf(entry))) {
        holders = withClockStarted(holders, entry);
        for (const duty of DUTIES) heardAt[duty] = entry.at;
      }
      if (!overruled.has(entry.id)) stoppedBy = entry.type === 'start' ? undefined : entry.deviceId;
    }
  }
  return { holders, overruled };
}
