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

/** What a moving finger means: along the axis it scrolls, and any other way it drags. */
export function intentOf(from: Point, to: Point, scrollAxis: Axis | undefined) {
  'worklet';
  if (distance(from, to) < SLOP) return undefined;
  const axis = Math.abs(to.x - from.x) > Math.abs(to.y - from.y) ? 'x' : 'y';
  return axis === scrollAxis ? 'scroll' : 'drag';
}

/** The zone of the rink under a point of the board. Zones scrolled out of view catch nothing. */
export function zoneAt<Key extends string>(
  zones: Zone<Key>[],
  window: Frame,
  scrolled: number,
  point: Point,
): Zone<Key> | undefined {
  'worklet';
  if (!contains(window, point)) return undefined;
  const inContent = { x: point.x - window.left, y: point.y - window.top + scrolled };
  return zones.find(({ reach }) => contains(reach, inContent));
}

/** Points to scroll each millisecond: faster nearer an edge, and none over the drawer. */
export function edgeSpeed(window: Frame, { x, y }: Point): number {
  'worklet';
  const bottom = window.top + window.height;
  if (x >= window.left + window.width || y >= bottom) return 0;
  const depth = (gap: number) => clamp(1 - gap / EDGE_BAND, 0, 1);
  return (depth(bottom - y) - depth(y - window.top)) * TOP_SPEED_PER_MS;
}
