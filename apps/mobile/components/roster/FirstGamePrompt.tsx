import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTeam } from '../../hooks/useTeam';
import { Box, Callout } from '../kit';
import { GameSheet } from '../schedule/GameSheet';

/** Leads a new team from its roster to its first game's page. */
export function FirstGamePrompt({ seasonId }: { seasonId: string }) {
  const navigation = useNavigation();
  const hasGames = useTeam(({ games }) => games.length > 0);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {!hasGames && (
        <Box className="pb-1 pt-3">
          <Callout
            stripe="teal"
            message="Next, add a game to track everyone’s ice time."
            action={{ label: 'Add first game', onPress: () => setIsAdding(true) }}
          />
        </Box>
      )}
      {isAdding && (
        <GameSheet
          seasonId={seasonId}
          onClose={() => setIsAdding(false)}
          onAdded={(gameId) => navigation.navigate('GameDetail', { gameId })}
        />
      )}
    </>
  );
}
