import { gameOfOwnLines, gamesUsing, rosterForLines, type LineConfig } from '@hlm/shared';
import { Box, Button, Placeholder } from '../../components/kit';
import { GameLinesEditor } from '../../components/lines/GameLinesEditor';
import { LinesEditor } from '../../components/lines/LinesEditor';
import { shareLines } from '../../components/lines/shareLines';
import { useSeasonLines } from '../../components/lines/useSeasonLines';
import { COLUMN, Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import { useRecords, useSeasonRecords, useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { updateLineConfig } from '../../stores/season/lines';

function Editor({ config }: { config: LineConfig }) {
  const players = useSeasonRecords('players', config.seasonId);
  const games = useRecords('games');
  const game = gameOfOwnLines(config, games);
  if (game) return <GameLinesEditor game={game} />;
  const count = gamesUsing(games, config.id).length;
  return (
    <LinesEditor
      title={config.name}
      scope={count > 1 ? `Used by ${count}\u00a0games` : ''}
      lineConfigId={config.id}
      lines={config}
      players={rosterForLines(config, players)}
      onSave={(move) => updateLineConfig(config.id, move)}
      onShare={() => shareLines(config)}
    />
  );
}

function Deleted({ onLeave }: { onLeave: () => void }) {
  useHeader('Lines');
  return (
    <Box className={COLUMN}>
      <Placeholder
        icon="grid"
        title="These lines have been deleted"
        message="Go back to open other lines, or to make new ones."
      >
        <Button label="Go back" onPress={onLeave} />
      </Placeholder>
    </Box>
  );
}

export function LineEditorScreen({ route, navigation }: ScreenProps<'LineEditor'>) {
  const isOpen = ({ id }: LineConfig) => id === route.params.lineConfigId;
  const seasonId = useTeam(({ lineConfigs }) => lineConfigs.find(isOpen)?.seasonId);
  const config = useSeasonLines(seasonId).find(isOpen);
  return (
    <Screen scrolls={false}>
      {/* Keyed, so that one configuration's undo history never reaches another. */}
      {config ? (
        <Editor key={config.id} config={config} />
      ) : (
        <Deleted onLeave={navigation.goBack} />
      )}
    </Screen>
  );
}
