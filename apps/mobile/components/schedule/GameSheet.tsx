import {
  gameForm,
  matchup,
  suggestedStart,
  usualLines,
  type Game,
  type LineConfig,
} from '@hlm/shared';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMay, useSeasonRecords } from '../../hooks/useTeam';
import { askToConfirm, attempt } from '../../stores/shell/feedback';
import { openTeamData } from '../../stores/team/openTeam';
import { addGame, changeGame, removeGame } from '../../stores/season/schedule';
import { Button, ChoiceField, ErrorText, MomentField, optionsOf, Sheet, TextField } from '../kit';
import { useSeasonLines } from '../lines/useSeasonLines';
import { FormatRow } from './FormatRow';
import { ScoreFields } from './ScoreFields';
import { SlipNote } from './SlipNote';
import { useStartingFormat } from './useStartingFormat';
import { VENUE_LABELS } from './venues';

function newGameValues(
  lineConfigs: readonly LineConfig[],
  games: readonly Game[],
  justAddedId?: string,
) {
  const last = games.at(-1);
  return {
    opponent: '',
    startsAt: suggestedStart(last, last?.id === justAddedId, new Date()),
    homeAway: 'home',
    location: '',
    lineConfigId: usualLines(lineConfigs, games)?.id ?? null,
    format: openTeamData().team.lastFormat,
  };
}

interface GameSheetProps {
  seasonId: string;
  /** Without one, the sheet adds a game. */
  game?: Game;
  /** The game that the coach has just added, if any. */
  justAddedId?: string;
  onClose: () => void;
  onAdded?: (gameId: string) => void;
  onDeleted?: () => void;
}

export function GameSheet({
  seasonId,
  game,
  justAddedId,
  onClose,
  onAdded,
  onDeleted,
}: GameSheetProps) {
  const lineConfigs = useSeasonLines(seasonId);
  const games = useSeasonRecords('games', seasonId);
  const canEdit = useMay('edit');
  const [before] = useState(game);
  // As they stood when the sheet opened, so that the new game is no duplicate of itself once saved.
  const [others] = useState(() => games.filter(({ id }) => id !== game?.id));
  const [values] = useState(() => before ?? newGameValues(lineConfigs, games, justAddedId));
  const { control, submit, error, isDirty, setValue } = useSchemaForm(gameForm, values);
  const format = useStartingFormat(useWatch({ control, name: 'format' }));
  const linesId = useWatch({ control, name: 'lineConfigId' });
  const areLinesGone = !before && !!linesId && !lineConfigs.some(({ id }) => id === linesId);
  useEffect(() => {
    if (areLinesGone) setValue('lineConfigId', null);
  }, [areLinesGone, setValue]);
  const save = submit((fields) => {
    if (before) changeGame(before, fields);
    else {
      const gameId = addGame({ ...fields, seasonId });
      onAdded?.(gameId);
    }
    onClose();
  });
  const remove = async (doomed: Game) => {
    const shown = openTeamData();
    const message =
      doomed.status === 'scheduled' ? undefined : 'Its recorded ice time goes with it.';
    const question = {
      title: `Delete the game ${matchup(doomed)}?`,
      message,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if ((await askToConfirm(question)) && (await attempt(() => removeGame(doomed.id, shown))))
      onDeleted?.();
  };
  const lineOptions = [
    { value: '', label: 'None yet' },
    ...lineConfigs.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Sheet
      title={game ? 'Edit game' : 'New game'}
      onClose={onClose}
      isDirty={isDirty}
      footer={
        <>
          <SlipNote control={control} others={others} expectedStart={values.startsAt} />
          <ErrorText message={canEdit ? error : 'You now have view-only access to this team'} />
          <Button label="Save game" disabled={!canEdit} onPress={save} />
        </>
      }
    >
      <TextField
        control={control}
        name="opponent"
        label="Opponent"
        autoCapitalize="words"
        autoFocus={!game}
      />
      <MomentField control={control} name="startsAt" label="Date and time" />
      <ChoiceField
        control={control}
        name="homeAway"
        label="Home or away"
        options={optionsOf(VENUE_LABELS)}
        chips
      />
      <TextField
        control={control}
        name="location"
        label="Location (optional)"
        autoCapitalize="words"
      />
      {game ? (
        <>
          <ScoreFields control={control} />
          <Button
            kind="danger"
            label="Delete game"
            disabled={!canEdit}
            onPress={() => remove(game)}
          />
        </>
      ) : (
        <>
          <ChoiceField control={control} name="lineConfigId" label="Lines" options={lineOptions} />
          <FormatRow
            format={format}
            onChange={(chosen) => setValue('format', chosen, { shouldDirty: true })}
          />
        </>
      )}
    </Sheet>
  );
}
