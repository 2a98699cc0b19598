// Where the native views are, and which of them the user sees.
import { device } from './device';
import { isScrollView, reactProps, rootView, viewsIn, type NativeView } from './shadowTree';
import { layOut, type Frame } from './yoga';

export interface Point {
  x: number;
  y: number;
}

interface Placed {
  view: NativeView;
  parent?: Placed;
  inParent: Frame;
}

let laidOut: { root: NativeView; size: string; views: Map<number, Placed> } | undefined;
export const scrollOffsets = new Map<number, Point>();

/** Every view that has a frame, by tag. */
export function placedViews(): Map<number, Placed> {
  const [root, size] = [rootView(), JSON.stringify(device)];
  if (laidOut?.root === root && laidOut.size === size) return laidOut.views;
  const frames = layOut(root);
  const views = new Map<number, Placed>();
  const place = (view: NativeView, parent?: Placed) => {
    const inParent = frames.get(view.tag);
    if (!inParent) return;
    const placed = { view, parent, inParent };
    views.set(view.tag, placed);
    view.children.forEach((child) => place(child, placed));
  };
  place(root);
  laidOut = { root, size, views };
  return views;
}

/** From its parent to the root. */
export function ancestorsOf({ tag }: NativeView): NativeView[] {
  const parent = placedViews().get(tag)?.parent?.view;
  return parent ? [parent, ...ancestorsOf(parent)] : [];
}

/** On the screen. */
export function frameOf({ tag }: NativeView): Frame {
  const placed = placedViews().get(tag);
  const frame = { x: 0, y: 0, width: 0, height: 0, ...placed?.inParent };
  for (let outer = placed?.parent; outer; outer = outer.parent) {
    const scrolled = scrollOffsets.get(outer.view.tag);
    frame.x += outer.inParent.x - (scrolled?.x ?? 0);
    frame.y += outer.inParent.y - (scrolled?.y ?? 0);
  }
  return frame;
}

export function middleOf(view: NativeView): Point {
  const { x, y, width, height } = frameOf(view);
  return { x: x + width / 2, y: y + height / 2 };
}

export const axisOf = ({ props }: NativeView) => (props.flexDirection === 'row' ? 'x' : 'y');
export const LENGTHS = { x: 'width', y: 'height' } as const;

/** How far a scroll view can scroll. */
export function scrollRange(scrollView: NativeView): number {
  const length = LENGTHS[axisOf(scrollView)];
  return Math.max(0, frameOf(scrollView.children[0]!)[length] - frameOf(scrollView)[length]);
}

export function scrollIntoView(view: NativeView): void {
  for (const scrollView of ancestorsOf(view).filter(isScrollView)) {
    const axis = axisOf(scrollView);
    const offset = { x: 0, y: 0, ...scrollOffsets.get(scrollView.tag) };
    const wanted = offset[axis] + middleOf(view)[axis] - middleOf(scrollView)[axis];
    offset[axis] = Math.max(0, Math.min(wanted, scrollRange(scrollView)));
    scrollOffsets.set(scrollView.tag, offset);
  }
}

export const modalView = () =>
  viewsIn(rootView()).find(({ name }) => name.endsWith('ModalHostView'));

function shownChildren(view: NativeView): NativeView[] {
  if (view.name === 'RNSScreenStack') return view.children.slice(-1);
  return view.children.filter((child) => {
    const { activityState, inert } = reactProps(child);
    return child.props.display !== 'none' && activityState !== 0 && !inert;
  });
}

/** The top sheet's views, or else those of the screen in front, with any that need a scroll. */
export const shownViews = () => viewsIn(modalView() ?? rootView(), shownChildren);

/** The view that a finger would touch. */
export function viewAt(point: Point, view = modalView() ?? rootView()): NativeView | undefined {
  const { x, y, width, height } = frameOf(view);
  const { pointerEvents = 'auto' } = view.props;
  const isInside = point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
  if (!isInside || pointerEvents === 'none') return undefined;
  if (pointerEvents === 'box-only') return view;
  for (const child of shownChildren(view).reverse()) {
    const touched = viewAt(point, child);
    if (touched) return touched;
  }
  return pointerEvents === 'box-none' ? undefined : view;
}

const latest = (view: NativeView) => placedViews().get(view.tag)?.view;

/** React Native's module behind `getBoundingClientRect` and the like. */
export const nativeDom = {
  linkRootNode: rootView,
  getChildNodes: (view: NativeView) => latest(view)?.children.map(({ fiber }) => fiber) ?? [],
  getBoundingClientRect(view: NativeView) {
    const { x, y, width, height } = frameOf(view);
    return [x, y, width, height];
  },
  measure(view: NativeView, answer) {
    const { x, y, width, height } = frameOf(view);
    answer(0, 0, width, height, x, y);
  },
  measureLayout() {},
  setNativeProps() {},
};
