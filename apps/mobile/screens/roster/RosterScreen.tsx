import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Box, Button, IconButton, ListTitle, SectionLabel } from '../../components/kit';
import { EmptyRoster } from '../../components/roster/EmptyRoster';
import { FirstGamePrompt } from '../../components/roster/FirstGamePrompt';
import { NewPlayerSheet } from '../../components/roster/NewPlayerSheet';
import { PlayerSheet } from '../../components/roster/PlayerSheet';
import { RosterList } from '../../components/roster/RosterList';
import { Screen } from '../../components/shell/Screen';
import { useMay, useSeason, useSeasonRecords } from '../../hooks/useTeam';

interface RosterProps {
  onAdd: () => void;
  onOpen: (playerId: string) => void;
}

function Roster({ onAdd, onOpen }: RosterProps) {
  const navigation = useNavigation();
  const season = useSeason();
  const players = useSeasonRecords('players');
  const mayEdit = useMay('edit');
  const activeCount = players.filter(({ archived }) => !archived).length;

  const header =
    activeCount > 0 ? (
      <Box className="pb-1">
        <ListTitle title="Roster">
          <IconButton filled icon="add" label="Add player" disabled={!mayEdit} onPress={onAdd} />
        </ListTitle>
        {mayEdit && season && <FirstGamePrompt seasonId={season.id} />}
        <SectionLabel label="Players" count={activeCount}>
          <Button
            kind="link"
            label="Import from season"
            className="-mr-2 shrink"
            disabled={!mayEdit}
            onPress={() => navigation.navigate('ImportRoster')}
          />
        </SectionLabel>
      </Box>
    ) : (
      <Box className="gap-3">
        <ListTitle title="Roster" />
        <EmptyRoster hasArchived={players.length > 0} onAdd={onAdd} />
      </Box>
    );

  return (
    <RosterList
      key={season?.id}
      players={players}
      mayEdit={mayEdit}
      header={header}
      onOpen={onOpen}
    />
  );
}

export function RosterScreen() {
  const [openId, setOpenId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen scrolls={false}>
      <Roster onAdd={() => setIsAdding(true)} onOpen={setOpenId} />
      {isAdding && <NewPlayerSheet onClose={() => setIsAdding(false)} />}
      {openId && <PlayerSheet playerId={openId} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
