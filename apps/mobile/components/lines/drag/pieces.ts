import {
  placePlayer,
  setOfSpot,
  siblingLines,
  spotOfPlayer,
  spotsOfLine,
  tradeLines,
  type LineOrUnit,
  type Player,
  type SpotKey,
  type Spots,
} from '@hlm/shared';
import { drawerTileFrame, type DrawerLayout } from '../board/drawerLayout';
import {
  contains,
  inContent,
  nearestFrame,
  onBoard,
  type Area,
  type Frame,
  type Point,
} from '../board/frames';
import type { Placement } from '../board/placement';
import type { RinkLayout } from '../board/rinkLayout';
import type { AreaName } from './touch';

/** What a finger can land on: a spot, a player in the drawer, or a line's handle. */
export type Piece =
  | { kind: 'spot'; spot: SpotKey }
  | { kind: 'drawer'; playerId: string }
  | { kind: 'line'; line: LineOrUnit };

/** What it carries. A player is held by id, whatever a colleague does to their spot meanwhile. */
export type Lifted =
  { kind: 'player'; playerId: string; from?: SpotKey } | { kind: 'line'; line: LineOrUnit };

/** The board as it stands. */
export interface Scene {
  rink: RinkLayout;
  drawer: DrawerLayout;
  placement: Placement;
  inDrawer: readonly Player[];
}

/** Each piece of an area, with its frame in the area's content. */
export function piecesIn(area: AreaName, { rink, drawer, inDrawer }: Scene) {
  type Placed = { piece: Piece; frame: Frame };
  if (area === 'drawer')
    return inDrawer.map(({ id }, index): Placed => ({
      piece: { kind: 'drawer', playerId: id },
      frame: drawerTileFrame(drawer, index, inDrawer.length),
    }));
  return rink.formations.flatMap(({ line, handle, spots }): Placed[] => [
    ...(line ? [{ piece: { kind: 'line', line } as const, frame: handle }] : []),
    ...spots.map(({ spot, frame }): Placed => ({ piece: { kind: 'spot', spot }, frame })),
  ]);
}

export function liftedFrom(piece: Piece, spots: Spots): Lifted | undefined {
  if (piece.kind === 'line') return piece;
  if (piece.kind === 'drawer') return { kind: 'player', playerId: piece.playerId };
  const playerId = spots[piece.spot];
  return playerId ? { kind: 'player', playerId, from: piece.spot } : undefined;
}

/** The spots on the ice that it leaves. */
export function spotsLeftBy(lifted: Lifted, spots: Spots): readonly SpotKey[] {
  if (lifted.kind === 'line') return spotsOfLine(lifted.line);
  const spot = lifted.from && spotOfPlayer(spots, lifted.playerId, setOfSpot(lifted.from));
  return spot ? [spot] : [];
}

/** Where it rests, on the board. Nowhere, if the player has left the roster. */
export function homeOf(lifted: Lifted, scene: Scene, scrolled: Record<AreaName, number>) {
  const [left] = spotsLeftBy(lifted, scene.placement.spots);
  const isHome = ({ piece }: { piece: Piece }) => {
    if (lifted.kind === 'line') return piece.kind === 'line' && piece.line === lifted.line;
    if (left) return piece.kind === 'spot' && piece.spot === left;
    return piece.kind === 'drawer' && piece.playerId === lifted.playerId;
  };
  const area = left ? 'rink' : 'drawer';
  const home = piecesIn(area, scene).find(isHome);
  return home && onBoard(scene[area], scrolled[area], home.frame);
}

/** Somewhere on the rink to drop, and what that would change. */
export interface Target {
  frame: Frame;
  patch: () => Spots;
}

export function targetsOf(lifted: Lifted, { rink, placement: { spots } }: Scene): Target[] {
  if (lifted.kind === 'line')
    return rink.formations.flatMap(({ line, frame }) =>
      line && siblingLines(lifted.line).includes(line)
        ? { frame, patch: () => tradeLines(spots, lifted.line, line) }
        : [],
    );
  return rink.formations
    .flatMap((formation) => formation.spots)
    .map(({ spot, frame }) => ({
      frame,
      patch: () => placePlayer(spots, lifted.playerId, spot, lifted.from),
    }));
}

/** A drop this near a target still lands on it. */
const REACH = 16;

/** Which of the rink's frames a point of the board aims at, or -1. What is out of view catches nothing. */
export function frameAimedAt(frames: Frame[], rink: Area, scrolled: number, point: Point): number {
  'worklet';
  if (!contains(rink.viewport, point)) return -1;
  return nearestFrame(frames, inContent(rink, scrolled, point), REACH);
}

/** What letting go at a point of the board changes. Off every target, nothing. */
export function dropAt(point: Point, lifted: Lifted, scene: Scene, scrolled: number): Spots {
  if (lifted.kind === 'player' && lifted.from && contains(scene.drawer.frame, point))
    return placePlayer(scene.placement.spots, lifted.playerId, null, lifted.from);
  const targets = targetsOf(lifted, scene);
  const frames = targets.map(({ frame }) => frame);
  return targets[frameAimedAt(frames, scene.rink, scrolled, point)]?.patch() ?? {};
}
