import type { Game } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { remapProps } from 'nativewind';
import { useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { SectionLabel, useFormatMoment } from '../kit';
import { COLUMN } from '../shell/Screen';
import { scheduleRows } from './byMonth';
import { GameCard } from './GameCard';

remapProps(FlatList, { contentContainerClassName: 'contentContainerStyle' });

const FIRST_ROWS = 12;

interface GameListProps {
  games: readonly Game[];
  /** The game that was just added, which the list scrolls to. */
  addedId?: string;
  placeholder: ReactElement;
}

export function GameList({ games, addedId, placeholder }: GameListProps) {
  const navigation = useNavigation();
  const list = useRef<FlatList>(null);
  const shownId = useRef<string>(undefined);
  const rows = scheduleRows(games, useToday(), useFormatMoment());
  const addedIndex = rows.findIndex(({ key }) => key === addedId);
  const open = (gameId: string) => navigation.navigate('GameDetail', { gameId });
  // A frame later, the list has measured the row too.
  const showAdded = () =>
    requestAnimationFrame(() => {
      list.current?.scrollToIndex({ index: addedIndex, viewPosition: 0.5, animated: false });
    });
  const showAddedOnce = () => {
    if (shownId.current !== addedId) showAdded();
    shownId.current = addedId;
  };
  return (
    <FlatList
      ref={list}
      data={rows}
      // A list can scroll only to a row that it has drawn.
      initialNumToRender={addedIndex + FIRST_ROWS}
      onScrollToIndexFailed={showAdded}
      contentContainerClassName={`${COLUMN} pt-0`}
      ListEmptyComponent={placeholder}
      renderItem={({ item, index }) => (
        <View className="pb-2" onLayout={index === addedIndex ? showAddedOnce : undefined}>
          {'game' in item ? (
            <GameCard game={item.game} onOpen={open} />
          ) : (
            <SectionLabel label={item.label} count={item.count} />
          )}
        </View>
      )}
    />
  );
}
