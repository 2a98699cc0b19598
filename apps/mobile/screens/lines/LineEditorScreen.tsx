import { countOf, EMPTY_SLOTS } from '@hlm/shared';
import { useMemo } from 'react';
import { Button, Placeholder, Tag, Text } from '../../components/kit';
import { LineBoard } from '../../components/lines/LineBoard';
import { useColleagueEdits } from '../../components/lines/useColleagueEdits';
import { useUndo } from '../../components/lines/useUndo';
import { SaveTag } from '../../components/shell/SaveTag';
import { Screen } from '../../components/shell/Screen';
import { useHeader } from '../../hooks/useHeader';
import { useMay, useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import { changeLines, gamesUsing } from '../../stores/lines';
import { selectSaveStatus, useSync } from '../../stores/sync';

const Autosave = () => <SaveTag status={useSync(selectSaveStatus)} />;

function LineEditor({ id, onLeave }: { id: string; onLeave: () => void }) {
  const config = useTeam(({ lineConfigs }) => lineConfigs.find((other) => other.id === id));
  const gameCount = useTeam(({ games }) => gamesUsing(games, id).length) ?? 0;
  const mayEdit = useMay('edit');
  const litSlots = useColleagueEdits(id);
  const { change, undoButton } = useUndo(config?.slots ?? EMPTY_SLOTS, (slots) =>
    changeLines(id, { slots }),
  );

  const actions = useMemo(
    () =>
      mayEdit ? (
        <>
          <Autosave />
          {undoButton}
        </>
      ) : (
        <Tag tone="muted" label="View only" />
      ),
    [mayEdit, undoButton],
  );
  useHeader(config?.name ?? 'Lines', config && actions);

  if (!config)
    return (
      <Screen>
        <Placeholder
          icon="grid"
          title="These lines have been deleted"
          message="Go back to open other lines, or to make new ones."
        >
          <Button label="Go back" onPress={onLeave} />
        </Placeholder>
      </Screen>
    );
  return (
    <Screen scrolls={false}>
      {mayEdit && gameCount > 1 && (
        <Text variant="detail" className="px-4 pt-1 text-center">
          Changes apply to {countOf(gameCount, 'game')}
        </Text>
      )}
      <LineBoard
        seasonId={config.seasonId}
        slots={config.slots}
        onChange={change}
        readOnly={!mayEdit}
        litSlots={litSlots}
      />
    </Screen>
  );
}

export function LineEditorScreen({ route, navigation }: ScreenProps<'LineEditor'>) {
  const id = route.params?.lineConfigId;
  // Keyed, so that one configuration's undo history never reaches another.
  return <LineEditor key={id} id={id} onLeave={navigation.goBack} />;
}
