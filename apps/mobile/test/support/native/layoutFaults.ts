import { isControl, labelOf } from './app';
import { device } from './device';
import { ancestorsOf, axisOf, frameOf, LENGTHS, shownViews } from './screen';
import { isScrollView, textOf, type NativeView } from './shadowTree';
import { measureText } from './textSize';
import type { Frame } from './yoga';

const THUMB = 44;
/** In points. A line of text has this much clear above and below its letters. */
const LEEWAY = 2;
const AXES = ['x', 'y'] as const;

const isText = (view: NativeView) => view.name === 'RCTText' && textOf(view).trim() !== '';
const named = (view: NativeView) => `“${labelOf(view)}”`;

function common(a: Frame, b: Frame): Frame {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  return { x, y, width, height: Math.min(a.y + a.height, b.y + b.height) - y };
}

const partInView = (view: NativeView) =>
  ancestorsOf(view).filter(isScrollView).map(frameOf).reduce(common, frameOf(view));

function safeArea(): Frame {
  const { width, height, insets } = device;
  return { x: 0, y: insets.top, width, height: height - insets.top - insets.bottom };
}

/** Whether it passes the edge of the safe area, or of a view that clips it or is drawn around it. */
function isCutOff(view: NativeView): boolean {
  const frame = frameOf(view);
  const passes = (edge: Frame, axis: 'x' | 'y') =>
    common(frame, edge)[LENGTHS[axis]] < frame[LENGTHS[axis]] - LEEWAY;
  return AXES.some((axis) => {
    for (const outer of ancestorsOf(view)) {
      const { overflow, borderWidth, backgroundColor } = outer.props;
      if (isScrollView(outer) && axisOf(outer) === axis)
        return passes(frameOf(outer.children[0]!), axis);
      const holdsIt =
        overflow === 'hidden' || borderWidth || backgroundColor || isScrollView(outer);
      if (holdsIt && passes(frameOf(outer), axis)) return true;
    }
    return passes(safeArea(), axis);
  });
}

/** A name may end in an ellipsis, but a number may not, and no text may lose a line's foot. */
function losesText(view: NativeView): boolean {
  const { width, height } = frameOf(view);
  const needed = measureText(view, width);
  return needed.height > height + LEEWAY || (needed.isShortened && !/\p{L}{3}/u.test(textOf(view)));
}

function overlaps(views: NativeView[]): string[] {
  const parts = views.map(partInView);
  return views.flatMap((view, index) =>
    views.slice(0, index).flatMap((other, otherIndex) => {
      const { width, height } = common(parts[index]!, parts[otherIndex]!);
      const collides = width > LEEWAY && height > LEEWAY && !ancestorsOf(view).includes(other);
      return collides ? `${named(view)} overlaps ${named(other)}` : [];
    }),
  );
}

/** What is wrong with the layout of the screen or sheet in front. */
export function layoutFaults(): string[] {
  const [controls, texts] = [shownViews().filter(isControl), shownViews().filter(isText)];
  return [
    ...controls.flatMap((view) => {
      const { width, height } = frameOf(view);
      return Math.min(width, height) < THUMB - 0.5 ? `${named(view)} is ${width}×${height}` : [];
    }),
    ...[...controls, ...texts].filter(isCutOff).map((view) => `${named(view)} is cut off`),
    ...texts.filter(losesText).map((view) => `${named(view)} doesn’t fit`),
    ...overlaps(controls),
    ...overlaps(texts),
  ];
}
