import { EMPTY_SLOTS } from '@hlm/shared';
import { useMemo } from 'react';
import { Box, Button, Placeholder, Tag, Text } from '../../components/kit';
import { LineBoard } from '../../components/lines/LineBoard';
import { useColleagueEdits } from '../../components/lines/useColleagueEdits';
import { useUndo } from '../../components/lines/useUndo';
import { EditsSaveTag } from '../../components/shell/SaveTag';
import { COLUMN, Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import { useMay, useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { changeLines, gamesUsing } from '../../stores/lines';

function SharedNote({ id }: { id: string }) {
  const count = useTeam(({ games }) => gamesUsing(games, id).length) ?? 0;
  if (!useMay('edit') || count < 2) return null;
  return (
    <Text variant="detail" className="px-4 pt-1 text-center">
      Changes apply to {count} games
    </Text>
  );
}

function Editor({ id, onLeave }: { id: string; onLeave: () => void }) {
  const config = useTeam(({ lineConfigs }) => lineConfigs.find((other) => other.id === id));
  const mayEdit = useMay('edit');
  const litSlots = useColleagueEdits(id);
  const { change, undoButton } = useUndo(config?.slots ?? EMPTY_SLOTS, (slots) =>
    changeLines(id, { slots }),
  );

  const actions = useMemo(
    () =>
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
    [mayEdit, undoButton],
  );
  useHeader(config?.name ?? 'Lines', config && actions);

  if (!config)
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
  return (
    <LineBoard
      seasonId={config.seasonId}
      slots={config.slots}
      onChange={change}
      readOnly={!mayEdit}
      litSlots={litSlots}
    />
  );
}

export function LineEditorScreen({ route, navigation }: ScreenProps<'LineEditor'>) {
  const id = route.params.lineConfigId;
  return (
    <Screen scrolls={false}>
      <SharedNote id={id} />
      {/* Keyed, so that one configuration's undo history never reaches another. */}
      <Editor key={id} id={id} onLeave={navigation.goBack} />
    </Screen>
  );
}
