import { SPARE_KEYS, type SpotKey, type Spots } from '@hlm/shared';
import { clamp, type Area, type Frame } from './frames';
import { FORMATIONS, type Formation, type RinkPage } from './pages';

export interface PlacedFormation extends Formation {
  /** The whole band of ice that it stands on. */
  frame: Frame;
  handle: Frame;
  isOffIce?: boolean;
  spots: { spot: SpotKey; frame: Frame }[];
}

/** Its frames are in the viewport's content. */
export interface RinkLayout extends Area {
  ice: Frame;
  formations: PlacedFormation[];
  /** The height of one of the eight rows of the lines. */
  rowHeight: number;
  discSize: number;
}

export const HANDLE_WIDTH = 44;
const ROWS = 8;
const ROW_HEIGHT = { min: 44, max: 104 };
const ICE_MARGIN = 4;
/** Behind each goal line. */
export const ICE_END = 14;
/** How much of each end is given up before the rink scrolls. */
const END_GIVE = 12;
/** Android takes a swipe from this near the screen's side as Back. */
const BACK_GESTURE_EDGE = 24;
const SPOT_WIDTH = { min: 76, max: 140 };
const MAX_SPOT_HEIGHT = 88;
const MAX_SPARE_HEIGHT = 54;
const SPARES_LABEL_WIDTH = 64;
const NAME_ROOM = 18;

/** The height that the rink needs for rows of a given height. */
export const rinkHeight = (rowHeight: number): number =>
  ROWS * rowHeight + 2 * (ICE_MARGIN + ICE_END);

/** The starter stands in the crease, and every other row is centred. */
const firstColumn = (row: readonly SpotKey[]) => (row[0] === 'G1' ? 1 : (3 - row.length) / 2);

/** Each unit has half of the rink: where its two rows stand, counted in rows of the lines. */
const UNIT_ROWS = [
  [0.6, 2],
  [5, 6.4],
];

const SPARES_IN_ROW = 3;

/** Enough rows for every spare's spot that is held, and for one that is open. */
export function spareRowsFor(spots: Spots): number {
  const held = SPARE_KEYS.flatMap((spot, index) => (spots[spot] ? index + 1 : []));
  const shown = Math.min(Math.max(...held, held.length + 1), SPARE_KEYS.length);
  return Math.ceil(shown / SPARES_IN_ROW);
}

/** The spares stand off the ice, under the lines' columns. `first` is the first one's frame. */
function placeSpares(first: Frame, rowCount: number): PlacedFormation {
  const spots = SPARE_KEYS.slice(0, rowCount * SPARES_IN_ROW).map((spot, index) => {
    const left = first.left + (index % SPARES_IN_ROW) * first.width;
    const top = first.top + Math.floor(index / SPARES_IN_ROW) * first.height;
    return { spot, frame: { ...first, left, top } };
  });
  const handle = { ...first, left: first.left - SPARES_LABEL_WIDTH, width: SPARES_LABEL_WIDTH };
  const width = handle.width + SPARES_IN_ROW * first.width;
  const frame = { ...handle, width, height: rowCount * first.height };
  return { label: 'Spares', isOffIce: true, rows: [], spots, handle, frame };
}

export function layOutRink(viewport: Frame, page: RinkPage, spareRows: number): RinkLayout {
  const share = Math.floor((viewport.height - rinkHeight(0)) / (ROWS + spareRows));
  const spareHeight = clamp(share, ROW_HEIGHT.min, MAX_SPARE_HEIGHT);
  const room = viewport.height - spareRows * spareHeight;
  const fitted = Math.floor((room - rinkHeight(0)) / ROWS);
  const rowHeight = clamp(fitted, ROW_HEIGHT.min, ROW_HEIGHT.max);
  const contentHeight = Math.max(room, rinkHeight(rowHeight) - 2 * END_GIVE);
  const height = Math.min(contentHeight - 2 * ICE_MARGIN, rinkHeight(ROW_HEIGHT.max));
  const width = Math.min(viewport.width - 2 * ICE_MARGIN, Math.max(440, Math.round(height * 0.72)));
  const ice = {
    left: Math.round((viewport.width - width) / 2),
    top: Math.round((contentHeight - height) / 2),
    width,
    height,
  };

  const side = BACK_GESTURE_EDGE - ICE_MARGIN + HANDLE_WIDTH;
  const size = {
    width: clamp(Math.floor((width - 2 * side) / 3), SPOT_WIDTH.min, SPOT_WIDTH.max),
    height: Math.min(rowHeight, MAX_SPOT_HEIGHT),
  };
  const left = ice.left + Math.max(side, Math.round((width - 3 * size.width) / 2));
  const topOf = (row: number) =>
    Math.round(ice.top + height / 2 + (row + 0.5 - ROWS / 2) * rowHeight - size.height / 2);

  const formations = FORMATIONS[page].map((formation, index): PlacedFormation => {
    const tops = (page === 'lines' ? [index] : (UNIT_ROWS[index] ?? [])).map(topOf);
    const spots = formation.rows.flatMap((row, at) =>
      row.map((spot, column) => {
        const across = Math.round((firstColumn(row) + column) * size.width);
        return { spot, frame: { ...size, left: left + across, top: tops[at] ?? 0 } };
      }),
    );
    const top = Math.min(...tops);
    const band = { left: left - HANDLE_WIDTH, top, height: Math.max(...tops) + size.height - top };
    return {
      ...formation,
      spots,
      handle: { ...band, width: HANDLE_WIDTH },
      frame: { ...band, width: HANDLE_WIDTH + 3 * size.width },
    };
  });
  const firstSpare = { ...size, height: spareHeight, left, top: ice.top + height + ICE_MARGIN };
  if (spareRows > 0) formations.push(placeSpares(firstSpare, spareRows));
  return {
    viewport,
    axis: 'y',
    maxScroll: contentHeight - room,
    ice,
    formations,
    rowHeight,
    discSize: clamp(Math.round((size.height - NAME_ROOM) * 0.86), 27, 56),
  };
}
