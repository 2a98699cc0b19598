import {
  LINE_SLOTS,
  placePlayer,
  siblingLines,
  SLOT_KEYS,
  slotOfPlayer,
  tradeLines,
  type LineKey,
  type Player,
  type SlotKey,
  type Slots,
  type SlotsPatch,
} from '@hlm/shared';
import { drawerTileFrame, TILE_GAP, type BoardLayout, type Frame } from '../board/layout';
import type { Lineup } from '../board/lineup';
import { contains, zoneAt, type Point, type Zone } from './aim';

/** What a finger can land on: a slot, an unassigned player, or a line's label. */
export type Piece =
  { kind: 'slot'; id: SlotKey } | { kind: 'spare'; id: string } | { kind: 'line'; id: LineKey };

/** What it carries. A player is held by id, whatever a colleague does to the slot meanwhile. */
export type Lifted = { kind: 'player'; id: string } | { kind: 'line'; id: LineKey };

/** The board as it stands. */
export interface Scene {
  layout: BoardLayout;
  lineup: Lineup;
  spares: readonly Player[];
}

export interface Scrolled {
  rink: number;
  drawer: number;
}

export function liftedFrom(piece: Piece, slots: Slots): Lifted | undefined {
  if (piece.kind === 'line') return piece;
  const id = piece.kind === 'slot' ? slots[piece.id] : piece.id;
  return id ? { kind: 'player', id } : undefined;
}

/** The slots that it leaves. */
export const slotsOfLifted = (lifted: Lifted, slots: Slots): readonly SlotKey[] =>
  lifted.kind === 'line'
    ? LINE_SLOTS[lifted.id]
    : SLOT_KEYS.filter((slot) => slots[slot] === lifted.id);

const shifted = (frame: Frame, x: number, y: number): Frame => ({
  ...frame,
  left: frame.left + x,
  top: frame.top + y,
});

/** Where it rests, on the board. Nowhere, if the player has left the roster. */
export function homeOf(lifted: Lifted, scene: Scene, scrolled: Scrolled): Frame | undefined {
  const { rink, drawer } = scene.layout;
  const slot = slotOfPlayer(scene.lineup.slots, lifted.id);
  const onIce = slot ? rink.slots[slot] : rink.rows.find(({ line }) => line === lifted.id)?.frame;
  if (onIce) return shifted(onIce, 0, -scrolled.rink);
  const index = scene.spares.findIndex(({ id }) => id === lifted.id);
  if (index < 0) return undefined;
  const [x, y] = drawer.axis === 'x' ? [scrolled.drawer, 0] : [0, scrolled.drawer];
  const inDrawer = drawerTileFrame(drawer, index, scene.spares.length);
  return shifted(inDrawer, drawer.viewport.left - x, drawer.viewport.top - y);
}

function zonesOf<Key extends string>(frames: [Key, Frame][], x: number, y: number): Zone<Key>[] {
  return frames.map(([key, frame]) => ({
    key,
    frame,
    reach: { ...shifted(frame, -x, -y), width: frame.width + 2 * x, height: frame.height + 2 * y },
  }));
}

/** Everywhere that a drop would change something. */
export function targetsOf(lifted: Lifted, { layout: { rink, drawer }, lineup }: Scene) {
  if (lifted.kind === 'line') {
    const rows = rink.rows.flatMap(({ line, frame }): [LineKey, Frame][] =>
      line && siblingLines(lifted.id).includes(line) ? [[line, frame]] : [],
    );
    return { zones: zonesOf<LineKey | SlotKey>(rows, rink.viewport.width, rink.rowGap / 2) };
  }
  const origin = slotOfPlayer(lineup.slots, lifted.id);
  const slots = SLOT_KEYS.filter((slot) => slot !== origin);
  const frames = slots.map((slot): [SlotKey, Frame] => [slot, rink.slots[slot]]);
  return {
    zones: zonesOf<LineKey | SlotKey>(frames, TILE_GAP / 2, rink.rowGap / 2),
    drawer: origin && drawer.frame,
  };
}

/** What letting go at a point of the board changes. Off every target, nothing. */
export function dropAt(point: Point, lifted: Lifted, scene: Scene, scrolled: Scrolled): SlotsPatch {
  const { slots } = scene.lineup;
  const { zones, drawer } = targetsOf(lifted, scene);
  if (drawer && contains(drawer, point)) return placePlayer(slots, lifted.id, null);
  const zone = zoneAt(zones, scene.layout.rink.viewport, scrolled.rink, point);
  if (!zone) return {};
  return lifted.kind === 'line'
    ? tradeLines(slots, lifted.id, zone.key as LineKey)
    : placePlayer(slots, lifted.id, zone.key as SlotKey);
}
