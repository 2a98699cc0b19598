import type { Season } from '@hlm/shared';
import { useState } from 'react';
import { useSeasonRecords } from '../../../hooks/useTeam';
import { Button, Placeholder } from '../../kit';
import { NewSeasonSheet } from '../../seasons/NewSeasonSheet';

interface NoOtherSeasonProps {
  season: Season;
  onPaste: () => void;
  onAdded: () => void;
}

/** A coach with a roster wants next season, to carry it into. One without wants last season. */
export function NoOtherSeason({ season, onPaste, onAdded }: NoOtherSeasonProps) {
  const hasPlayers = useSeasonRecords('players', season.id).length > 0;
  const [isAdding, setIsAdding] = useState(false);
  const advice = hasPlayers
    ? 'Paste more players, or add the next season and import these into it.'
    : 'Paste your players from a spreadsheet, a league’s page or a message.';
  return (
    <>
      <Placeholder
        icon="calendar"
        title="No other season to import from"
        message={`${season.label} is this team’s only season, and you edit no other roster. ${advice}`}
      >
        <Button label="Paste a list" onPress={onPaste} />
        <Button kind="secondary" label="Add a season" onPress={() => setIsAdding(true)} />
      </Placeholder>
      {isAdding && (
        <NewSeasonSheet
          side={hasPlayers ? 'next' : 'previous'}
          onClose={() => setIsAdding(false)}
          onCreated={onAdded}
        />
      )}
    </>
  );
}
