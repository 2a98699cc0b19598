import { clamp, type Area, type Frame, type Size } from './frames';
import { rinkHeight } from './rinkLayout';

export interface DrawerLayout {
  frame: Frame;
  /** Under the heading. */
  viewport: Frame;
  /** It scrolls at right angles to the way to the rink. */
  axis: Area['axis'];
  tile: Size;
  /** How many tiles are in view. */
  columns: number;
  rows: number;
  /** The rest of the board. */
  rinkViewport: Frame;
}

export const DRAWER_HEADING = 44;
export const TILE_GAP = 6;
const DRAWER_PADDING = 12;
const TILE = { width: 92, height: 48 };
const ROW = TILE.height + TILE_GAP;
/** The part of the next tile that shows there are more. */
const PEEK = 0.35;
/** The drawer gets a second row only where that leaves the rink's rows this high. */
const ROOMY_ROW_HEIGHT = 64;

const underHeading = (frame: Frame): Frame => ({
  ...frame,
  top: frame.top + DRAWER_HEADING,
  height: frame.height - DRAWER_HEADING,
});

export function drawerBelow(board: Size): DrawerLayout {
  const rows = board.height - DRAWER_HEADING - 2 * ROW >= rinkHeight(ROOMY_ROW_HEIGHT) ? 2 : 1;
  const height = DRAWER_HEADING + rows * ROW;
  const frame = { left: 0, top: board.height - height, width: board.width, height };
  const columns = Math.max(3, Math.floor(board.width / TILE.width));
  const width = Math.floor((board.width - DRAWER_PADDING) / (columns + PEEK)) - TILE_GAP;
  return {
    frame,
    viewport: underHeading(frame),
    axis: 'x',
    tile: { ...TILE, width },
    columns,
    rows,
    rinkViewport: { left: 0, top: 0, width: board.width, height: frame.top },
  };
}

export function drawerBeside(board: Size): DrawerLayout {
  const width = clamp(Math.round(board.width * 0.36), 260, 440);
  const frame = { left: board.width - width, top: 0, width, height: board.height };
  const viewport = underHeading(frame);
  const room = width - 2 * DRAWER_PADDING + TILE_GAP;
  const columns = Math.floor(room / (TILE.width + TILE_GAP));
  return {
    frame,
    viewport,
    axis: 'y',
    tile: { ...TILE, width: Math.floor(room / columns) - TILE_GAP },
    columns,
    rows: Math.floor(viewport.height / ROW),
    rinkViewport: { left: 0, top: 0, width: frame.left, height: board.height },
  };
}

/** Tiles fill columns where the drawer scrolls sideways, and otherwise rows. */
export const fillsColumns = ({ axis, columns, rows }: DrawerLayout, count: number): boolean =>
  axis === 'x' && count > columns * rows;

/** Where one of `count` tiles lies in the drawer's content. */
export function drawerTileFrame(drawer: DrawerLayout, index: number, count: number): Frame {
  const { columns, rows, tile } = drawer;
  const [column, row] = fillsColumns(drawer, count)
    ? [Math.floor(index / rows), index % rows]
    : [index % columns, Math.floor(index / columns)];
  return { left: DRAWER_PADDING + column * (tile.width + TILE_GAP), top: row * ROW, ...tile };
}

/** The furthest that a drawer of `count` tiles scrolls. */
export function drawerScrollRange(drawer: DrawerLayout, count: number): number {
  const { viewport, axis } = drawer;
  const last = drawerTileFrame(drawer, count - 1, count);
  const beyond =
    axis === 'x'
      ? last.left + last.width + DRAWER_PADDING - viewport.width
      : last.top + ROW - viewport.height;
  return Math.max(0, beyond);
}
