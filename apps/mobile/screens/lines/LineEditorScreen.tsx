import { gamesUsing, linesText, spotsOf, type LineConfig } from '@hlm/shared';
import { Box, Button, IconButton, Placeholder, Tag, Text } from '../../components/kit';
import { LineBoard } from '../../components/lines/LineBoard';
import { useColleagueEdits } from '../../components/lines/useColleagueEdits';
import { useSeasonLines } from '../../components/lines/useSeasonLines';
import { useUndo } from '../../components/lines/useUndo';
import { EditsSaveTag } from '../../components/shell/SaveTag';
import { COLUMN, Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import { useMay, useSeasonRecords, useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { share } from '../../stores/shell/feedback';
import { updateLineConfig } from '../../stores/season/lines';

function SharedNote({ id }: { id: string }) {
  const count = useTeam(({ games }) => gamesUsing(games, id).length) ?? 0;
  return (
    <Text variant="detail" className="flex-1 text-right" numberOfLines={2}>
      {count > 1 && `Used by ${count}\u00a0games`}
    </Text>
  );
}

/** A bench plays from its own copy of the lines. */
function LiveGameNote({ id }: { id: string }) {
  const opponent = useTeam(
    ({ games }) => gamesUsing(games, id).find(({ status }) => status === 'live')?.opponent,
  );
  if (!opponent) return null;
  return (
    <Box role="status" className="bg-blue/15 px-4 py-1.5">
      <Text variant="detail" tone="blue" className="font-semibold">
        Changes here won’t reach the bench of the live {opponent} game. Use Tonight’s lines, in game
        mode on the device that tracks it.
      </Text>
    </Box>
  );
}

function Editor({ config }: { config: LineConfig }) {
  const { id, seasonId, name, slots, units } = config;
  const mayEdit = useMay('edit');
  const players = useSeasonRecords('players', seasonId);
  const litSpots = useColleagueEdits(id);
  const { change, undone, undoButton } = useUndo(config, (patch) => updateLineConfig(id, patch));
  useHeader(
    name,
    mayEdit ? (
      <>
        <EditsSaveTag />
        {undoButton}
      </>
    ) : (
      <Box className="px-2">
        <Tag tone="muted" label="View only" />
      </Box>
    ),
  );
  return (
    <>
      {mayEdit && <LiveGameNote id={id} />}
      <LineBoard
        seasonId={seasonId}
        players={players}
        slots={slots}
        units={units}
        onChange={change}
        undone={undone}
        readOnly={!mayEdit}
        litSpots={litSpots}
      >
        <SharedNote id={id} />
        <IconButton
          icon="share-outline"
          label="Share lines"
          onPress={() => share(linesText(name, spotsOf(config), players))}
        />
      </LineBoard>
    </>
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
