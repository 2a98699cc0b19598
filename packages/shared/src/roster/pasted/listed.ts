import type { Player, Position } from '../../schemas/player';

/** "F" is a forward, with no word of which. */
export type ListedPosition = Position | 'F';

/** All that is kept of a player in a pasted list. A name that the list lacks is empty. */
export interface ListedPlayer extends Pick<Player, 'firstName' | 'lastName'> {
  jersey?: number;
  position?: ListedPosition;
  shoots?: 'L' | 'R';
}

/** What a heading says of the lines below it. */
export type Heading = ListedPosition | 'players' | 'staff';

export interface ListedLine {
  text: string;
  /** For a line that is passed over, what it would be if the coach says that it is a player. */
  player: ListedPlayer;
  isPlayer: boolean;
  /** Its position is "(C)", which under a heading marks the captain. */
  mayBeCaptain?: boolean;
}

export type Reading = ListedLine | { heading: Heading };

/** At least half, and at least one. */
export const most = <Item>(items: readonly Item[], isSo: (item: Item) => unknown): boolean =>
  items.length > 0 && items.filter(isSo).length * 2 >= items.length;
