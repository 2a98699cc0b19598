import { remapProps } from 'nativewind';
import { useImperativeHandle, useRef } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { SCREENS_AHEAD, type ListProps, type ScrollerProps } from './scrollingProps';

remapProps(FlatList, { contentContainerClassName: 'contentContainerStyle' });

const DRAWING_MS = 100;

export const Scroller = ({ contentClassName, avoidsKeyboard, ...rest }: ScrollerProps) => (
  <ScrollView
    contentContainerClassName={contentClassName}
    keyboardShouldPersistTaps="handled"
    automaticallyAdjustKeyboardInsets={avoidsKeyboard}
    {...rest}
  />
);

export function List<Item>(props: ListProps<Item>) {
  const { items, keyOf, renderItem, firstCount, screensAhead = SCREENS_AHEAD, ref } = props;
  const list = useRef<FlatList<Item>>(null);
  // By item, since the list may have changed before a second try.
  const show = (item: Item | undefined) =>
    item && list.current?.scrollToItem({ item, viewPosition: 0.4 });
  useImperativeHandle(ref, () => ({ show: (index) => show(items[index]) }));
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
      keyboardShouldPersistTaps="handled"
      // On Android, a clipped row's text box would lose the keyboard.
      removeClippedSubviews={false}
      // A row that is not drawn yet has no place. Going towards it gets it drawn.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => show(items[index]), DRAWING_MS);
      }}
    />
  );
}
