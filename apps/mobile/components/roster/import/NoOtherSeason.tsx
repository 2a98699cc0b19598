import type { Season } from '@hlm/shared';
import { useState } from 'react';
import { useSeasonRecords } from '../../../hooks/useTeam';
import { Button, Placeholder } from '../../kit';
import { NewSeasonSheet } from '../../seasons/NewSeasonSheet';

/** A coach with a roster wants next season, to carry it into. One without wants last season. */
export function NoOtherSeason({ season, onAdded }: { season: Season; onAdded: () => void }) {
  const hasPlayers = useSeasonRecords('players', season.id).length > 0;
  const [isAdding, setIsAdding] = useState(false);
  const advice = hasPlayers
    ? 'Add the next one, and import these players into it.'
    : 'Add an earlier one with its players, or go back and add players here.';
  return (
    <>
      <Placeholder
        icon="calendar"
        title="No other season to import from"
        message={`${season.label} is this team’s only season, and you edit no other roster. ${advice}`}
      >
        <Button label="Add a season" onPress={() => setIsAdding(true)} />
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
