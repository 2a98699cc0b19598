import { gamesUsing, type LineupPatch, type Lines } from '@hlm/shared';
import { useHeader } from '../../hooks/useHeader';
import { useMay, useTeam } from '../../hooks/useTeam';
import { Box, IconButton, Tag, Text } from '../kit';
import { EditsSaveTag } from '../shell/SaveTag';
import { LineBoard, type LineBoardProps } from './LineBoard';
import { useColleagueEdits } from './useColleagueEdits';
import { useUndo } from './useUndo';

/** A bench plays from its own copy of the lines. */
function LiveGameNote({ opponent }: { opponent: string }) {
  return (
    <Box role="status" className="bg-blue/15 px-4 py-1.5">
      <Text variant="detail" tone="blue" className="font-semibold">
        Changes here won’t reach the bench of the live {opponent} game. Use Tonight’s lines, in game
        mode on the device that tracks it.
      </Text>
    </Box>
  );
}

interface LinesEditorProps extends Pick<LineBoardProps, 'players' | 'game' | 'absentIds'> {
  title: string;
  /** Which games an edit reaches. */
  scope: string;
  /** The configuration that `lines` come from, if there is one yet. */
  lineConfigId: string | null;
  lines: Lines;
  onSave: (move: LineupPatch) => void;
  onShare: () => void;
}

/** The line board as a whole screen, with Undo, Share and colleagues' edits. */
export function LinesEditor(props: LinesEditorProps) {
  const { title, scope, lineConfigId, lines, players, game, absentIds, onSave, onShare } = props;
  const mayEdit = useMay('edit');
  const litSpots = useColleagueEdits(lineConfigId);
  const { change, undone, undoButton } = useUndo(lines, onSave);
  const liveOpponent = useTeam(
    ({ games }) =>
      (game ? [game] : gamesUsing(games, lineConfigId ?? '')).find(
        ({ status }) => status === 'live',
      )?.opponent,
  );
  useHeader(
    title,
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
      {mayEdit && liveOpponent && <LiveGameNote opponent={liveOpponent} />}
      <LineBoard
        players={players}
        game={game}
        absentIds={absentIds}
        slots={lines.slots}
        spareSpots={lines.spareSpots}
        units={lines.units}
        onChange={change}
        undone={undone}
        readOnly={!mayEdit}
        litSpots={litSpots}
      >
        <Text variant="detail" className="flex-1 text-right" numberOfLines={2}>
          {scope}
        </Text>
        <IconButton icon="share-outline" label="Share lines" onPress={onShare} />
      </LineBoard>
    </>
  );
}
