// Frozen: this must keep giving the shifts, and the shift ids, that format 1 gave for the same taps.
import {
  groupOfLine,
  GROUPS,
  LINE_SLOTS,
  periodLengthMs,
  type Bench,
  type Group,
  type LineKey,
  type OnIce,
} from '@hlm/shared';
import type { Format1Recording, Format1Tap, Handover } from './schemas';

interface Stint {
  serial: number;
  period: number;
  startMs: number;
  endMs: number | null;
}

const USUAL_SPOTS = { F: 3, D: 2, G: 1 };

const mapGroups = <T>(valueOf: (group: Group) => T): Record<Group, T> => ({
  F: valueOf('F'),
  D: valueOf('D'),
  G: valueOf('G'),
});
const playersOf = (onIce: OnIce) => GROUPS.flatMap((g) => onIce[g]).filter((id) => id !== null);
const vacate = (onIce: OnIce, playerId: string): OnIce =>
  mapGroups((group) => onIce[group].map((id) => (id === playerId ? null : id)));

function occupy(onIce: OnIce, playerId: string, group: Group, spot: number): OnIce {
  const changed = vacate(onIce, playerId);
  changed[group][spot] = playerId;
  return changed;
}

/** A format 1 recording, just after its last tap. */
export class Format1Game {
  readonly bench: Bench;
  readonly stints = new Map<string, Stint[]>();
  lines = { F: 1, D: 1, G: 1 };
  at: number;
  period = 1;
  clockMs: number;
  running = false;
  endedAt: number | null = null;
  private nextSerial = 0;
  private latestChange?: { clockMs: number; outgoing: string[]; incoming: string[] };

  constructor({ opening, taps }: Format1Recording['recording']) {
    const { at, format, slots, handover } = opening;
    const onIce = mapGroups((group) => Array<null>(USUAL_SPOTS[group]).fill(null));
    this.bench = { format, slots, onIce, sitting: [] };
    this.at = at;
    this.clockMs = this.lengthMs;
    if (handover) this.inherit(handover);
    else for (const line of ['F1', 'D1', 'G1'] as const) this.sendLine(line);
    this.latestChange = undefined;
    for (const tap of taps) {
      if (this.running) this.clockMs = Math.max(0, this.clockMs - Math.max(0, tap.at - this.at));
      this.running &&= this.clockMs > 0;
      this.at = tap.at;
      if (this.endedAt === null) this.apply(tap);
    }
  }

  private get lengthMs(): number {
    return periodLengthMs(this.bench.format, this.period);
  }

  private apply(tap: Format1Tap): void {
    const { bench } = this;
    const { onIce, sitting } = bench;
    switch (tap.type) {
      case 'start':
      case 'pause':
        this.running = tap.type === 'start' && this.clockMs > 0;
        return;
      case 'line':
        return this.sendLine(tap.line);
      case 'sub': {
        const group = GROUPS.find((candidate) => onIce[candidate].includes(tap.replaces));
        if (!group) return;
        return this.changeTo(
          occupy(onIce, tap.playerId, group, onIce[group].indexOf(tap.replaces)),
        );
      }
      case 'on': {
        const spots = onIce[tap.group];
        if (spots.includes(tap.playerId)) return;
        const open =
          tap.spot !== undefined && spots[tap.spot] === null ? tap.spot : spots.indexOf(null);
        return this.changeTo(
          occupy(onIce, tap.playerId, tap.group, open < 0 ? spots.length : open),
        );
      }
      case 'off':
        return this.changeTo(vacate(onIce, tap.playerId));
      case 'sit':
        if (sitting.includes(tap.playerId)) return;
        this.changeTo(vacate(onIce, tap.playerId));
        bench.sitting = [...sitting, tap.playerId];
        return;
      case 'back':
        bench.sitting = sitting.filter((id) => id !== tap.playerId);
        return;
      case 'clock':
        return this.setClock(tap.clockMs);
      case 'earlier':
        return this.moveLatestChange(tap.byMs);
      case 'next':
        if (periodLengthMs(bench.format, this.period + 1) === 0) return;
        this.closePeriod(tap.runOut);
        this.period += 1;
        this.clockMs = this.lengthMs;
        return this.moveShifts([], playersOf(onIce), this.clockMs);
      case 'end':
        this.endedAt = tap.at;
        return this.closePeriod(tap.runOut);
      case 'lines':
        bench.slots = tap.slots;
    }
  }

  private stintsOf(playerId: string): Stint[] {
    const stints = this.stints.get(playerId) ?? [];
    this.stints.set(playerId, stints);
    return stints;
  }

  private moveShifts(outgoing: string[], incoming: string[], clockMs: number): void {
    const { period } = this;
    for (const stints of outgoing.map((id) => this.stintsOf(id))) {
      const latest = stints.at(-1);
      if (latest?.startMs === clockMs) stints.pop();
      else if (latest) latest.endMs = clockMs;
    }
    for (const stints of incoming.map((id) => this.stintsOf(id))) {
      const [latest, serial] = [stints.at(-1), this.nextSerial++];
      if (latest?.period === period && latest.endMs === clockMs) latest.endMs = null;
      else stints.push({ serial, period, startMs: clockMs, endMs: null });
    }
  }

  private changeTo(spots: OnIce): void {
    const { bench, clockMs } = this;
    const before = playersOf(bench.onIce);
    bench.onIce = mapGroups((group) =>
      spots[group].filter((id, spot) => id !== null || spot < USUAL_SPOTS[group]),
    );
    const after = playersOf(bench.onIce);
    const outgoing = before.filter((id) => !after.includes(id));
    const incoming = after.filter((id) => !before.includes(id));
    if (outgoing.length + incoming.length === 0) return;
    this.moveShifts(outgoing, incoming, clockMs);
    bench.sitting = bench.sitting.filter((id) => !incoming.includes(id));
    this.latestChange = { clockMs, outgoing, incoming };
  }

  private sendLine(line: LineKey): void {
    const { bench } = this;
    const group = groupOfLine(line);
    let onIce: OnIce = { ...bench.onIce, [group]: LINE_SLOTS[line].map(() => null) };
    LINE_SLOTS[line].forEach((slot, spot) => {
      const playerId = bench.slots[slot];
      if (playerId && !bench.sitting.includes(playerId))
        onIce = occupy(onIce, playerId, group, spot);
    });
    const members = (spots: OnIce) => spots[group].filter(Boolean).sort().join();
    if (members(onIce) === members(bench.onIce)) return;
    this.changeTo(onIce);
    this.lines[group] = Number(line[1]);
  }

  private setClock(wantedMs: number): void {
    const { period, latestChange } = this;
    const clockMs = Math.min(Math.max(wantedMs, 0), this.lengthMs);
    if (clockMs > this.clockMs) {
      for (const [playerId, stints] of this.stints) {
        const kept = stints.filter((stint) => stint.period !== period || stint.startMs > clockMs);
        const last = kept.at(-1);
        if (last?.period === period) last.endMs = Math.max(last.endMs ?? clockMs, clockMs);
        this.stints.set(playerId, kept);
      }
      this.moveShifts([], playersOf(this.bench.onIce), clockMs);
      if (latestChange) latestChange.clockMs = Math.max(latestChange.clockMs, clockMs);
    }
    this.clockMs = clockMs;
    this.running &&= clockMs > 0;
  }

  private moveLatestChange(byMs: number): void {
    const { latestChange, period, lengthMs } = this;
    if (!latestChange) return;
    const { clockMs, outgoing, incoming } = latestChange;
    const outgoingStarts = outgoing.map((id) => {
      const stint = this.stintsOf(id).at(-1);
      return stint?.period === period && stint.endMs === clockMs ? stint.startMs : clockMs;
    });
    const incomingEnds = incoming.map((id) => {
      const [previous, stint] = [this.stintsOf(id).at(-2), this.stintsOf(id).at(-1)];
      if (stint?.startMs !== clockMs) return clockMs;
      return previous?.period === period ? (previous.endMs ?? clockMs) : lengthMs;
    });
    const earlierMs = Math.min(clockMs + byMs, lengthMs, ...outgoingStarts, ...incomingEnds);
    if (earlierMs <= clockMs) return;
    this.moveShifts(incoming, outgoing, clockMs);
    this.moveShifts(outgoing, incoming, earlierMs);
    latestChange.clockMs = earlierMs;
  }

  private closePeriod(runOut: boolean | undefined): void {
    if (runOut) this.setClock(0);
    this.moveShifts(playersOf(this.bench.onIce), [], this.clockMs);
    this.running = false;
    this.latestChange = undefined;
  }

  private inherit({ shifts, period, clockMs, onIce, sitting, ...sent }: Handover): void {
    for (const shift of shifts) {
      this.period = shift.period;
      this.moveShifts([], [shift.playerId], shift.startClockMs);
      this.moveShifts([shift.playerId], [], shift.endClockMs ?? shift.startClockMs);
    }
    Object.assign(this.bench, { onIce, sitting });
    this.period = period;
    this.clockMs = clockMs;
    this.lines = { F: sent.onIceForward, D: sent.onIceDefense, G: 1 };
    this.moveShifts([], playersOf(onIce), clockMs);
  }
}
