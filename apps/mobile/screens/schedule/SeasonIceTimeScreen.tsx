import { seasonIceTime, type Player } from '@hlm/shared';
import { useState } from 'react';
import { Placeholder } from '../../components/kit';
import { PlayerSeasonSheet } from '../../components/seasonIceTime/PlayerSeasonSheet';
import { SeasonTable } from '../../components/seasonIceTime/SeasonTable';
import { Screen } from '../../components/shell/Screen';
import { useSeasonRecords } from '../../hooks/useTeam';

export function SeasonIceTimeScreen() {
  const season = seasonIceTime(useSeasonRecords('games'), useSeasonRecords('players'));
  const [opened, setOpened] = useState<Player>();
  if (season.trackedGames === 0) {
    return (
      <Screen>
        <Placeholder
          icon="stats-chart"
          title="No games tracked yet"
          message="Finish a game in game mode, and each player’s season adds up here."
        />
      </Screen>
    );
  }
  return (
    <Screen scrolls={false}>
      <SeasonTable season={season} onOpen={setOpened} />
      {opened && (
        <PlayerSeasonSheet
          player={opened}
          rows={[...season.skaters, ...season.goalies].filter(
            ({ player }) => player.id === opened.id,
          )}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
