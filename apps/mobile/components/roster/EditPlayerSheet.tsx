import {
  allIdsOf,
  changedPlayerFields,
  numberAndName,
  playerName,
  type Player,
  type PlayerPatch,
} from '@hlm/shared';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useMay, useTeam } from '../../hooks/useTeam';
import { askToConfirm, attempt } from '../../stores/shell/feedback';
import {
  archivePlayer,
  changePlayer,
  removePlayer,
  restorePlayer,
} from '../../stores/season/roster';
import { Box, Button, Callout, ErrorText, Sheet, Text } from '../kit';
import { ArchivedNote } from './ArchivedNote';
import { MergeSheet } from './MergeSheet';
import { typedValuesOf, usePlayerForm } from './playerForm';
import { PlayerInputs } from './PlayerInputs';

interface EditPlayerSheetProps {
  /** The player when the sheet opened. */
  opened: Player;
  onClose: () => void;
  children?: ReactNode;
}

export function EditPlayerSheet({ opened, onClose, children }: EditPlayerSheetProps) {
  // A player's id changes if they turn out to be one whom a colleague had added.
  const live = useTeam(({ players }) =>
    players.find((other) => allIdsOf(other).includes(opened.id)),
  );
  const player = live ?? opened;
  const mayEdit = useMay('edit');
  const disabled = !mayEdit || !live;
  const [isMerging, setIsMerging] = useState(false);
  const [shown, setShown] = useState(opened);
  const form = usePlayerForm(opened, shown.notes);
  const { isDirty, reset } = form;

  // An untouched form follows colleagues' edits. A save carries only what differs from it.
  if (!isDirty && live && live !== shown) setShown(live);
  const filledFrom = useRef(opened);
  useEffect(() => {
    if (shown !== filledFrom.current) reset(typedValuesOf(shown), { keepFieldsRef: true });
    filledFrom.current = shown;
  }, [shown, reset]);

  const saveWith = (write: (changes: PlayerPatch) => void) =>
    form.submit((fields) => {
      write(changedPlayerFields(shown, fields));
      onClose();
    });
  const save = saveWith((changes) => changePlayer(player.id, changes));
  const archive = saveWith((changes) => archivePlayer(player, changes));
  const restore = saveWith((changes) => restorePlayer(player, changes));

  // What was typed is saved first, so that the merge shows it and keeps it.
  const merge = form.submit((fields) => {
    changePlayer(player.id, changedPlayerFields(shown, fields));
    setIsMerging(true);
  });

  const remove = async () => {
    const isSure = await askToConfirm({
      title: `Delete ${playerName(player)}?`,
      message:
        'They leave every line, and past summaries show them as “Removed player”. This can’t be undone. To keep their name and stats, archive them instead.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure && (await attempt(() => removePlayer(player)))) onClose();
  };

  if (isMerging && live) return <MergeSheet player={live} onClose={onClose} />;

  const footer = (
    <>
      <ErrorText message={live ? form.error : 'This player has been deleted.'} />
      <Box className="flex-row gap-2">
        <Button
          kind={player.archived ? 'secondary' : 'primary'}
          label="Save"
          onPress={save}
          disabled={disabled}
          className="flex-1"
        />
        {player.archived && (
          <Button label="Restore" onPress={restore} disabled={disabled} className="flex-1" />
        )}
      </Box>
    </>
  );

  return (
    <Sheet title={numberAndName(player)} onClose={onClose} isDirty={isDirty} footer={footer}>
      {children}
      {!mayEdit && <Text tone="muted">You have view-only access to this team.</Text>}
      {mayEdit && player.archived && <ArchivedNote player={player} />}
      {!disabled && player.callUp && (
        <Callout
          message="A call-up, so not ticked in next season’s import."
          action={{
            label: 'Make regular',
            onPress: () => attempt(() => changePlayer(player.id, { callUp: false })),
          }}
        />
      )}
      <PlayerInputs form={form} onSubmit={player.archived ? restore : save} disabled={disabled} />
      <Box className="mt-1 flex-row gap-2">
        {!player.archived && (
          <Button
            kind="secondary"
            icon="archive-outline"
            label="Archive"
            onPress={archive}
            disabled={disabled}
            className="flex-1"
          />
        )}
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete"
          spokenLabel="Delete player"
          onPress={remove}
          disabled={disabled}
          className="flex-1"
        />
      </Box>
      <Button kind="link" label="Merge with another player" onPress={merge} disabled={disabled} />
    </Sheet>
  );
}
