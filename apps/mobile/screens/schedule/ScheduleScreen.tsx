import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Box, Button, IconButton, ListTitle, Placeholder } from '../../components/kit';
import { GameList } from '../../components/schedule/GameList';
import { GameSheet } from '../../components/schedule/GameSheet';
import { COLUMN, Screen } from '../../components/shell/Screen';
import { useMay, useSeason, useSeasonRecords } from '../../hooks/useTeam';

export function ScheduleScreen() {
  const navigation = useNavigation();
  const season = useSeason();
  const games = useSeasonRecords('games');
  const canEdit = useMay('edit');
  const [isAdding, setIsAdding] = useState(false);
  const [addedId, setAddedId] = useState<string>();
  const add = () => setIsAdding(true);
  return (
    <Screen scrolls={false}>
      {/* Outside the list, so that the next game can be added wherever the last one took it. */}
      <Box className={`${COLUMN} pb-2`}>
        <ListTitle title="Schedule">
          <Button
            kind="link"
            icon="stats-chart"
            label="Ice time"
            spokenLabel="Season ice time"
            onPress={() => navigation.navigate('SeasonIceTime')}
          />
          <IconButton filled icon="add" label="New game" disabled={!canEdit} onPress={add} />
        </ListTitle>
      </Box>
      <GameList
        games={games}
        addedId={addedId}
        placeholder={
          <Placeholder
            icon="calendar"
            title="No games yet"
            message="Add a game to track its ice time from the bench."
          >
            <Button label="Add game" disabled={!canEdit} onPress={add} />
          </Placeholder>
        }
      />
      {isAdding && season && (
        <GameSheet
          seasonId={season.id}
          justAddedId={addedId}
          onClose={() => setIsAdding(false)}
          onAdded={setAddedId}
        />
      )}
    </Screen>
  );
}
