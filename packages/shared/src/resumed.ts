/** What a list's first `count` items came to. */
export interface Stop<Total> {
  count: number;
  total: Total;
}

/** A list that grows at its end, and where adding it up has stopped on the way. */
export interface Run<Item, Total> {
  items: readonly Item[];
  stops: Stop<Total>[];
}

/** Enough for a few Undos in a row. */
export const RECENT_STOPS = 4;

/** The stops of an earlier run that hold for `items` too, since both lists begin alike. */
export function stopsWithin<Item, Total>(
  run: Run<Item, Total> | undefined,
  items: readonly Item[],
  isSame?: (earlier: Item, item: Item) => boolean,
): Stop<Total>[] {
  if (!run) return [];
  const most = Math.min(run.items.length, items.length);
  let shared = 0;
  for (; shared < most; shared++) {
    const earlier = run.items[shared] as Item;
    const item = items[shared] as Item;
    if (isSame ? !isSame(earlier, item) : earlier !== item) break;
  }
  return run.stops.filter(({ count }) => count <= shared);
}

/** A run that has reached the end of `items`. */
export function runTo<Item, Total>(items: readonly Item[], total: Total, stops: Stop<Total>[]) {
  const earlier = stops.filter(({ count }) => count < items.length).slice(-RECENT_STOPS);
  return { items, stops: [...earlier, { count: items.length, total }] };
}

/** Adds up a list, going on from where it last got to. `extend` must leave `before` as it is. */
export function resumed<Item extends object, Total, Given = void>(
  extend: (added: readonly Item[], before: Total | undefined, given: Given) => Total,
) {
  const runs = new WeakMap<Item, Run<Item, Total>>();
  return (items: readonly Item[], given: Given): Total => {
    const first = items[0];
    const stops = stopsWithin(first && runs.get(first), items);
    const from = stops.at(-1);
    if (from?.count === items.length) return from.total;
    const total = extend(items.slice(from?.count), from?.total, given);
    if (first) runs.set(first, runTo(items, total, stops));
    return total;
  };
}
