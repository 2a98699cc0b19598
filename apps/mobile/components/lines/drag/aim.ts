import { clamp, type Axis, type Frame } from '../board/layout';

// These run on the UI thread, on every frame of a drag.

export interface Point {
  x: number;
  y: number;
}

/** Somewhere to drop. */
export interface Zone<Key extends string = string> {
  key: Key;
  /** What lights up. */
  frame: Frame;
  /** What catches the finger. Neighbours touch, so there is no gap to fall through. */
  reach: Frame;
}

/** How far a finger moves before it means more than a tap. */
export const SLOP = 8;
const EDGE_BAND = 56;
const TOP_SPEED_PER_MS = 0.7;

export function contains(frame: Frame, { x, y }: Point): boolean {
  'worklet';
  const [right, bottom] = [frame.left + frame.width, frame.top + frame.height];
  return x >= frame.left && x < right && y >= frame.top && y < bottom;
}

export function distance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Whether a finger has set off more along an axis than across it. */
export function runsAlong(axis: Axis | undefined, from: Point, to: Point): boolean {
  'worklet';
  const heading = Math.abs(to.x - from.x) > Math.abs(to.y - from.y) ? 'x' : 'y';
  return heading === axis && distance(from, to) >= SLOP;
}

/** The zone of the rink under a point of the board. Zones scrolled out of view catch nothing. */
export function zoneAt<Key extends string>(
  zones: Zone<Key>[],
  viewport: Frame,
  scrolled: number,
  point: Point,
): Zone<Key> | undefined {
  'worklet';
  if (!contains(viewport, point)) return undefined;
  const inContent = { x: point.x - viewport.left, y: point.y - viewport.top + scrolled };
  return zones.find(({ reach }) => contains(reach, inContent));
}

/** Points to scroll each millisecond: faster nearer an edge, and none over the drawer. */
export function edgeSpeed(viewport: Frame, { x, y }: Point): number {
  'worklet';
  const bottom = viewport.top + viewport.height;
  if (x >= viewport.left + viewport.width || y >= bottom) return 0;
  const depth = (gap: number) => clamp(1 - gap / EDGE_BAND, 0, 1);
  return (depth(bottom - y) - depth(y - viewport.top)) * TOP_SPEED_PER_MS;
}
