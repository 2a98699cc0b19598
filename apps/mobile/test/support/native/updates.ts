import { isDeepStrictEqual } from 'node:util';
import { textOf, viewsIn, type NativeView } from './shadowTree';

/** The pieces of a text are not views of their own. */
const viewsByTag = (root: NativeView) =>
  new Map(
    viewsIn(root, (view) => (view.name === 'RCTText' ? [] : view.children)).map((view) => [
      view.tag,
      view,
    ]),
  );

const stateOf = (view: NativeView) => ({
  ...view.props,
  text: view.name === 'RCTText' && textOf(view),
});
const named = (view: NativeView) =>
  `${view.name} “${view.props.accessibilityLabel ?? textOf(view)}”`;

/** What a phone must do to its views to get from one tree to another: add, remove, or set a prop. */
export function updatesBetween(before: NativeView, after: NativeView) {
  const [olds, news] = [viewsByTag(before), viewsByTag(after)];
  return [...new Map([...olds, ...news])].flatMap(([tag, view]) => {
    const [was, now] = [olds.get(tag), news.get(tag)].map((each) => each && stateOf(each));
    const changes =
      was && now
        ? Object.keys({ ...was, ...now }).filter((name) => !isDeepStrictEqual(was[name], now[name]))
        : [was ? 'removed' : 'added'];
    return changes.map((change) => ({ view: named(view), change }));
  });
}
