// Lays native views out with Yoga, the engine that does it on a phone.
import { loadYoga, type Config, type Node, type Yoga } from 'yoga-layout/load';
import { device, HEADER_HEIGHT } from './device';
import { isTextInput, reactProps, type NativeView } from './shadowTree';
import { measureText } from './textSize';

let yoga: Yoga;
let config: Config;

export async function startYoga() {
  yoga = await loadYoga();
  config = yoga.Config.create();
  // As React Native sets it.
  config.setErrata(yoga.ERRATA_ALL);
  config.setPointScaleFactor(2);
}

const capitalised = (word: string) => word[0]!.toUpperCase() + word.slice(1);
const constant = (kind: string, value: string) =>
  yoga[`${kind}_${value.replaceAll('-', '_').replace('nowrap', 'no_wrap')}`.toUpperCase()];

const NUMBERS = /^(flex(Grow|Shrink|Basis)?|(min|max)(Width|Height)|width|height|aspectRatio)$/;
const WORDS = {
  flexDirection: 'flex_direction',
  flexWrap: 'wrap',
  justifyContent: 'justify',
  alignItems: 'align',
  alignSelf: 'align',
  alignContent: 'align',
  overflow: 'overflow',
  display: 'display',
};
const EDGES = { Block: 'vertical', Inline: 'horizontal', '': 'all' };
const SPACING =
  /^(margin|padding|border|inset)(Top|Right|Bottom|Left|Start|End|Horizontal|Vertical|Block|Inline|)(Width)?$/;

function applyStyle(node: Node, style: object) {
  for (const [name, value] of Object.entries(style)) {
    const [, spacing, side = '', width] = SPACING.exec(name) ?? [];
    if (value === undefined) continue;
    if (NUMBERS.test(name)) node[`set${capitalised(name)}`](value);
    else if (name in WORDS) node[`set${capitalised(name)}`](constant(WORDS[name], value));
    else if (name === 'position') node.setPositionType(constant('position_type', value));
    else if (/^(top|right|bottom|left|start|end)$/.test(name))
      node.setPosition(constant('edge', name), value);
    else if (/^(gap|rowGap|columnGap)$/.test(name))
      node.setGap(constant('gutter', name.slice(0, -3) || 'all'), value);
    else if (spacing && (spacing !== 'border' || width)) {
      const setter = spacing === 'inset' ? 'setPosition' : `set${capitalised(spacing)}`;
      node[setter](constant('edge', EDGES[side] ?? side), value);
    }
  }
}

const isHeader = ({ name }: NativeView) => name === 'RNSScreenStackHeaderConfig';

/** The sizes that the system gives its own views. */
function systemStyle(view: NativeView): object {
  const { width, height, insets } = device;
  if (view.name === 'Root' || view.name.endsWith('ModalHostView')) return { width, height };
  if (isHeader(view))
    return reactProps(view).hidden
      ? { display: 'none' }
      : { top: insets.top, height: HEADER_HEIGHT, justifyContent: 'flex-end', paddingRight: 8 };
  const hasHeader = view.children.some((child) => isHeader(child) && !reactProps(child).hidden);
  return hasHeader ? { paddingTop: insets.top + HEADER_HEIGHT } : {};
}

const boxesIn = (view: NativeView) => (view.name === 'RCTText' ? [] : view.children);

function toYoga(view: NativeView): Node {
  const node = yoga.Node.create(config);
  applyStyle(node, { ...view.props, ...systemStyle(view) });
  if (view.name === 'RCTText' || isTextInput(view))
    node.setMeasureFunc((width) => measureText(view, Number.isNaN(width) ? Infinity : width));
  else boxesIn(view).forEach((child, index) => node.insertChild(toYoga(child), index));
  return node;
}

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Each view's frame within its parent, by tag. */
export function layOut(root: NativeView): Map<number, Frame> {
  const frames = new Map<number, Frame>();
  const read = (view: NativeView, node: Node) => {
    const { left: x, top: y, width, height } = node.getComputedLayout();
    frames.set(view.tag, { x, y, width: width || 0, height: height || 0 });
    for (let index = 0; index < node.getChildCount(); index++)
      read(view.children[index]!, node.getChild(index));
  };
  const tree = toYoga(root);
  tree.calculateLayout(device.width, device.height);
  read(root, tree);
  tree.freeRecursive();
  return frames;
}
