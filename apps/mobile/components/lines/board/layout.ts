import type { SlotKey } from '@hlm/shared';
import type { ViewStyle } from 'react-native';
import type { Size } from '../../../hooks/useSize';
import { SLOT_ROWS, type SlotRow } from './rows';

// The board is drawn from these frames and drops are tested against them, so the two always agree.

export type { Size };

export interface Frame extends Size {
  left: number;
  top: number;
}

export type Axis = 'x' | 'y';

export interface RinkLayout {
  /** The scrolling viewport, on the board. The other frames are in its content. */
  viewport: Frame;
  contentHeight: number;
  ice: Frame;
  rows: (SlotRow & { frame: Frame; handle: Frame })[];
  slots: Record<SlotKey, Frame>;
  /** The space between rows. */
  rowGap: number;
}

export interface DrawerLayout {
  frame: Frame;
  /** The scrolling viewport under the drawer's heading, on the board. */
  viewport: Frame;
  /** It scrolls at right angles to the way to the rink, so a drag is never taken for a scroll. */
  axis: Axis;
  tile: Size;
  /** How many tiles are in view. */
  columns: number;
  rows: number;
}

export interface BoardLayout {
  rink: RinkLayout;
  drawer: DrawerLayout;
}

export const TILE_GAP = 6;
export const DRAWER_HEADING = 44;
const TILE_HEIGHT = 52;
const MAX_TILE_HEIGHT = 72;
const HANDLE_WIDTH = 44;
const ICE_MARGIN = 6;
const ICE_END = 20;
const ICE_SIDE = 12;
const MAX_ICE_WIDTH = 600;
const ROW_PITCH = { min: 60, max: 120 };
const DRAWER_PADDING = 12;
/** The part of the next tile that shows there are more. */
const PEEK = 0.35;

export const clamp = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.min(max, Math.max(min, value));
};

function layOutRink(viewport: Frame): RinkLayout {
  const ends = 2 * (ICE_MARGIN + ICE_END);
  const fitted = Math.floor((viewport.height - ends) / SLOT_ROWS.length);
  const pitch = clamp(fitted, ROW_PITCH.min, ROW_PITCH.max);
  const contentHeight = Math.max(viewport.height, pitch * SLOT_ROWS.length + ends);
  const iceWidth = Math.min(MAX_ICE_WIDTH, viewport.width - 2 * ICE_MARGIN);
  const iceHeight = pitch * SLOT_ROWS.length + 2 * ICE_END;
  const ice = {
    left: Math.round((viewport.width - iceWidth) / 2),
    top: Math.round((contentHeight - iceHeight) / 2),
    width: iceWidth,
    height: iceHeight,
  };
  // A wide rink has room to mirror the handles' margin, which centres the forwards.
  const side = iceWidth > 480 ? HANDLE_WIDTH : ICE_SIDE;
  const width = Math.floor((iceWidth - HANDLE_WIDTH - side - 2 * TILE_GAP) / 3);
  const height = clamp(Math.round(pitch * 0.72), TILE_HEIGHT, MAX_TILE_HEIGHT);
  const slots = {} as RinkLayout['slots'];
  const rows = SLOT_ROWS.map((row, index) => {
    const span = row.slots.length * (width + TILE_GAP) - TILE_GAP;
    const first = ice.left + Math.max(HANDLE_WIDTH, Math.round((iceWidth - span) / 2));
    const top = ice.top + ICE_END + index * pitch + Math.round((pitch - height) / 2);
    row.slots.forEach((slot, column) => {
      slots[slot] = { left: first + column * (width + TILE_GAP), top, width, height };
    });
    const handle = { left: first - HANDLE_WIDTH, top, width: HANDLE_WIDTH, height };
    return { ...row, handle, frame: { ...handle, width: HANDLE_WIDTH + span } };
  });
  return { viewport, contentHeight, ice, rows, slots, rowGap: pitch - height };
}

const underHeading = (frame: Frame): Frame => ({
  ...frame,
  top: frame.top + DRAWER_HEADING,
  height: frame.height - DRAWER_HEADING,
});

function drawerBelow(board: Size, rows: number): DrawerLayout {
  const height = DRAWER_HEADING + rows * (TILE_HEIGHT + TILE_GAP) + TILE_GAP;
  const frame = { left: 0, top: board.height - height, width: board.width, height };
  const columns = Math.max(3, Math.floor(board.width / 130));
  const width = Math.floor((board.width - DRAWER_PADDING) / (columns + PEEK)) - TILE_GAP;
  const tile = { width, height: TILE_HEIGHT };
  return { frame, viewport: underHeading(frame), axis: 'x', tile, columns, rows };
}

function drawerBeside(board: Size): DrawerLayout {
  const width = clamp(Math.round(board.width * 0.36), 230, 420);
  const frame = { left: board.width - width, top: 0, width, height: board.height };
  const viewport = underHeading(frame);
  const columns = width > 360 ? 3 : 2;
  const tileWidth = Math.floor((width - 2 * DRAWER_PADDING + TILE_GAP) / columns) - TILE_GAP;
  const tile = { width: tileWidth, height: TILE_HEIGHT };
  const rows = Math.floor((viewport.height - TILE_GAP) / (TILE_HEIGHT + TILE_GAP));
  return { frame, viewport, axis: 'y', tile, columns, rows };
}

/** `drawerRows` is the height of a drawer under the rink. With none, it stands beside the rink. */
export function layOutBoard(board: Size, drawerRows: number | undefined): BoardLayout {
  const drawer = drawerRows ? drawerBelow(board, drawerRows) : drawerBeside(board);
  const { left, top } = drawer.frame;
  const size = drawerRows ? { ...board, height: top } : { ...board, width: left };
  return { drawer, rink: layOutRink({ left: 0, top: 0, ...size }) };
}

export const drawerOverflows = ({ columns, rows }: DrawerLayout, count: number): boolean =>
  count > columns * rows;

/** Where one of `count` tiles lies in the drawer's content. */
export function drawerTileFrame(drawer: DrawerLayout, index: number, count: number): Frame {
  const { axis, columns, rows, tile } = drawer;
  const [column, row] =
    axis === 'x' && drawerOverflows(drawer, count)
      ? [Math.floor(index / rows), index % rows]
      : [index % columns, Math.floor(index / columns)];
  return {
    left: DRAWER_PADDING + column * (tile.width + TILE_GAP),
    top: row * (tile.height + TILE_GAP),
    ...tile,
  };
}

/** Makes tiles flow into the places that `drawerTileFrame` gives them. */
export function drawerContent(drawer: DrawerLayout, count: number): ViewStyle {
  const { axis, rows, tile, viewport } = drawer;
  const flow = {
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: TILE_GAP,
    paddingLeft: DRAWER_PADDING,
  } as const;
  if (axis === 'y' || !drawerOverflows(drawer, count))
    return { ...flow, flexDirection: 'row', width: viewport.width, paddingBottom: TILE_GAP };
  const last = drawerTileFrame(drawer, count - 1, count);
  return {
    ...flow,
    width: last.left + last.width + DRAWER_PADDING,
    height: rows * (tile.height + TILE_GAP),
  };
}
