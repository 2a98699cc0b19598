import { remapProps } from 'nativewind';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList } from 'react-native';
import { useLatest } from '../../hooks/useLatest';
import { KEEPS_TAPS } from './Scroller';

remapProps(FlatList, { contentContainerClassName: 'contentContainerStyle' });

const DRAWING_MS = 100;

export interface ListHandle {
  /** Scrolls to an item, drawn yet or not. */
  show(key: string): void;
}

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** How many fill the view. The rest are drawn after those, as they near it. */
  firstCount: number;
  /** Each row that is drawn ahead of the view slows a change to the list a little. */
  screensAhead?: number;
  header?: ReactElement;
  footer?: ReactElement;
  /** Stands in for an empty list. */
  placeholder?: ReactElement;
  contentClassName: string;
  ref?: Ref<ListHandle>;
}

export function List<Item>({ ref, ...props }: ListProps<Item>) {
  const { items, keyOf, renderItem, firstCount, screensAhead = 3 } = props;
  const list = useRef<FlatList<Item>>(null);
  const keys = useLatest(items.map(keyOf));
  // The wait lets a row that is new, or that has just come near, be measured.
  const show = (key: string | undefined) =>
    void setTimeout(() => {
      const index = keys.current.findIndex((other) => other === key);
      if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
    }, DRAWING_MS);
  useImperativeHandle(ref, () => ({ show }));
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      initialNumToRender={firstCount}
      windowSize={2 * screensAhead + 1}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.placeholder}
      contentContainerClassName={props.contentClassName}
      {...KEEPS_TAPS}
      // On Android, a clipped row's text box would lose the keyboard.
      removeClippedSubviews={false}
      tabIndex={0}
      // A row that is not drawn yet has no place. Going towards it gets it drawn.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        show(keys.current[index]);
      }}
    />
  );
}
