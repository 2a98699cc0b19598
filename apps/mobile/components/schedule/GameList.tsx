import type { Game } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useToday } from '../../hooks/useToday';
import { Box, List, SectionLabel, useFormatMoment, type ListHandle } from '../kit';
import { COLUMN } from '../shell/Screen';
import { scheduleRows } from './byMonth';
import { GameCard } from './GameCard';

const FIRST_ROWS = 10;

interface GameListProps {
  games: readonly Game[];
  /** The game that was just added, which the list scrolls to. */
  addedId?: string;
  placeholder: ReactElement;
}

export function GameList({ games, addedId, placeholder }: GameListProps) {
  const navigation = useNavigation();
  const list = useRef<ListHandle>(null);
  const rows = scheduleRows(games, useToday(), useFormatMoment());
  const open = (gameId: string) => navigation.navigate('GameDetail', { gameId });
  useEffect(() => {
    if (addedId) list.current?.show(addedId);
  }, [addedId]);
  return (
    <List
      ref={list}
      items={rows}
      keyOf={({ key }) => key}
      firstCount={FIRST_ROWS}
      contentClassName={`${COLUMN} pt-0`}
      placeholder={placeholder}
      renderItem={(item) => (
        <Box className="pb-2">
          {'game' in item ? (
            <GameCard game={item.game} onOpen={open} />
          ) : (
            <SectionLabel label={item.label} count={item.count} />
          )}
        </Box>
      )}
    />
  );
}
