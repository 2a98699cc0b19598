import type { ReactElement, ReactNode, Ref } from 'react';

export interface ScrollerProps {
  children: ReactNode;
  className?: string;
  contentClassName: string;
  testID?: string;
  /** It fills a screen, whose fields have to scroll clear of the keyboard. */
  avoidsKeyboard?: boolean;
}

export interface ListHandle {
  /** Scrolls to an item, drawn yet or not. */
  show(index: number): void;
}

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** How many fill the view. The rest are drawn after those, as they near it. */
  firstCount: number;
  /** How many screens are drawn ahead. Each row that is drawn slows a change to the list a little. */
  screensAhead?: number;
  header?: ReactElement;
  footer?: ReactElement;
  /** Stands in for an empty list. */
  placeholder?: ReactElement;
  contentClassName: string;
  ref?: Ref<ListHandle>;
}

export const SCREENS_AHEAD = 3;
