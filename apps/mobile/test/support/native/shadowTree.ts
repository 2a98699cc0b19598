// What React Native's renderer talks to on a phone: the C++ side that keeps the tree of native views.

export interface NativeView {
  tag: number;
  /** Such as `RCTView`. */
  name: string;
  /** As native code receives them, with the style flattened into them. */
  props: Record<string, any>;
  children: NativeView[];
  /** React's handle, to which events are sent. */
  fiber: any;
}

const PRIORITIES = { usual: 0, discrete: 1 };

let root: NativeView = { tag: 1, name: 'Root', props: {}, children: [], fiber: null };
let handleEvent;
let priority = PRIORITIES.usual;

export const rootView = () => root;
export const commitListeners = new Set<() => void>();
/** What React has asked of views, such as `focus`. */
export const commands: { view: NativeView; name: string }[] = [];

function withProps(view: NativeView, changes: object): NativeView {
  const entries = Object.entries({ ...view.props, ...changes });
  return { ...view, props: Object.fromEntries(entries.filter(([, value]) => value !== null)) };
}

export const uiManager = {
  createNode: (tag, name, _rootTag, props, fiber) =>
    withProps({ tag, name, props: {}, children: [], fiber }, props),
  cloneNodeWithNewProps: withProps,
  cloneNodeWithNewChildren: (view) => ({ ...view, children: [] }),
  cloneNodeWithNewChildrenAndProps: (view, props) => ({ ...withProps(view, props), children: [] }),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (children, child) => children.push(child),
  completeRoot(_rootTag, children) {
    root = { ...root, children };
    commitListeners.forEach((listener) => listener());
  },
  registerEventHandler: (handler) => (handleEvent = handler),
  dispatchCommand: (view, name) => commands.push({ view, name }),
  setIsJSResponder() {},
  sendAccessibilityEvent() {},
  unstable_DiscreteEventPriority: PRIORITIES.discrete,
  unstable_getCurrentEventPriority: () => priority,
};

/** Sends an event, such as `topTouchStart`, as native code does. */
export function emit({ fiber, tag }: NativeView, type: string, event: object = {}): void {
  priority = PRIORITIES.discrete;
  handleEvent(fiber, type, { ...event, target: tag });
  priority = PRIORITIES.usual;
}

/** The props that React holds. A library's native views have no list here of those they receive. */
export const reactProps = ({ fiber }: NativeView) => fiber?.stateNode.canonical?.currentProps ?? {};

export const viewsIn = (view: NativeView, childrenOf = (each: NativeView) => each.children) =>
  [view, ...childrenOf(view).flatMap((child) => viewsIn(child, childrenOf))] as NativeView[];

export const textOf = (view: NativeView): string =>
  view.name === 'RCTRawText' ? view.props.text : view.children.map(textOf).join('');

export const isScrollView = ({ name }: NativeView) =>
  /^(RCT|AndroidHorizontal)ScrollView$/.test(name);
export const isTextInput = ({ name }: NativeView) => name.includes('TextInput');
