import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Box,
  Button,
  IconButton,
  ListTitle,
  Placeholder,
  SectionLabel,
} from '../../components/kit';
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
  const adding = { label: 'Add player', onPress: onAdd, disabled: !mayEdit };
  const importing = { onPress: () => navigation.navigate('ImportRoster'), disabled: !mayEdit };

  const header =
    activeCount > 0 ? (
      <Box className="pb-1">
        <ListTitle title="Roster">
          <IconButton filled icon="add" {...adding} />
        </ListTitle>
        <SectionLabel label="Players" count={activeCount}>
          <Button kind="link" label="Import from season" className="-mr-2 shrink" {...importing} />
        </SectionLabel>
      </Box>
    ) : (
      <Box className="gap-3">
        <ListTitle title="Roster" />
        <Placeholder
          icon="shirt"
          title="No players yet"
          message={
            mayEdit
              ? `Add players to ${season?.label} one by one, or bring over an earlier roster.`
              : 'Players show here once a coach adds them. You have view-only access.'
          }
        >
          <Button {...adding} />
          <Button kind="secondary" label="Import from previous season" {...importing} />
        </Placeholder>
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
