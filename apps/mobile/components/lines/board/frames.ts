import type { Size } from '../../../hooks/useSize';

// The board is drawn from frames and touches are tested against them, so the two always agree.

export type { Size };

export type Point = Record<'x' | 'y', number>;

export interface Frame extends Size {
  left: number;
  top: number;
}

export type Axis = 'x' | 'y';

/** A part of the board that may scroll. */
export interface Area {
  /** On the board. */
  viewport: Frame;
  axis: Axis;
  /** The furthest that it scrolls: 0 when everything fits. */
  maxScroll: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function contains(frame: Frame, { x, y }: Point): boolean {
  'worklet';
  const [right, bottom] = [frame.left + frame.width, frame.top + frame.height];
  return x >= frame.left && x < right && y >= frame.top && y < bottom;
}

/** The index of the frame that holds a point or is nearest to it, or -1 if none is within `reach`. */
export function nearestFrame(frames: Frame[], { x, y }: Point, reach: number): number {
  'worklet';
  const gaps = frames.map(({ left, top, width, height }) =>
    Math.max(left - x, x - left - width, top - y, y - top - height),
  );
  const least = Math.min(...gaps);
  return least <= reach ? gaps.indexOf(least) : -1;
}

export function distance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export type Viewport = Pick<Area, 'viewport' | 'axis'>;

function originOf({ viewport, axis }: Viewport, scrolled: number): Point {
  'worklet';
  const { left, top } = viewport;
  return axis === 'x' ? { x: left - scrolled, y: top } : { x: left, y: top - scrolled };
}

/** Where a point of the board lies in an area's content. */
export function inContent(area: Viewport, scrolled: number, { x, y }: Point): Point {
  'worklet';
  const origin = originOf(area, scrolled);
  return { x: x - origin.x, y: y - origin.y };
}

/** Where a frame of an area's content lies on the board. */
export function onBoard(area: Viewport, scrolled: number, frame: Frame): Frame {
  const { x, y } = originOf(area, scrolled);
  return { ...frame, left: frame.left + x, top: frame.top + y };
}

export const centreOf = ({ left, top, width, height }: Frame): Point => ({
  x: left + width / 2,
  y: top + height / 2,
});
