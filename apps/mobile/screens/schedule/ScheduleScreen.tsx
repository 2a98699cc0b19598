import { useNavigation } from '@react-navigation/native';
import { remapProps } from 'nativewind';
import { useCallback, useMemo, useState } from 'react';
import { SectionList } from 'react-native';
import { Button, IconButton, ListTitle, Placeholder, SectionLabel } from '../../components/kit';
import { scheduleSections } from '../../components/schedule/byMonth';
import { GameCard } from '../../components/schedule/GameCard';
import { GameSheet } from '../../components/schedule/GameSheet';
import { COLUMN, Screen } from '../../components/shell/Screen';
import { useMay, useSeason, useSeasonRecords } from '../../hooks/useTeam';

remapProps(SectionList, { contentContainerClassName: 'contentContainerStyle' });

export function ScheduleScreen() {
  const navigation = useNavigation();
  const season = useSeason();
  const games = useSeasonRecords('games');
  const canEdit = useMay('edit');
  const [isAdding, setIsAdding] = useState(false);
  const sections = useMemo(() => scheduleSections(games, new Date()), [games]);
  const open = useCallback(
    (gameId: string) => navigation.navigate('GameDetail', { gameId }),
    [navigation],
  );
  const add = () => setIsAdding(true);
  return (
    <Screen scrolls={false}>
      <SectionList
        sections={sections}
        contentContainerClassName={`${COLUMN} gap-2`}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <ListTitle title="Schedule">
            <IconButton filled icon="add" label="New game" disabled={!canEdit} onPress={add} />
          </ListTitle>
        }
        ListEmptyComponent={
          <Placeholder
            icon="calendar"
            title="No games yet"
            message="Add a game to track its ice time from the bench."
          >
            <Button label="Add game" disabled={!canEdit} onPress={add} />
          </Placeholder>
        }
        renderSectionHeader={({ section }) => (
          <SectionLabel label={section.title} count={section.data.length} />
        )}
        renderItem={({ item }) => <GameCard game={item} onOpen={open} />}
      />
      {isAdding && canEdit && season && (
        <GameSheet seasonId={season.id} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
