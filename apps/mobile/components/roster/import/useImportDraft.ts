import {
  choicesOfPicks,
  inSeason,
  previewImport,
  seasonToImportFrom,
  type ImportChoices,
  type ImportPick,
} from '@hlm/shared';
import { useCallback, useMemo, useState } from 'react';
import { useRecords } from '../../../hooks/useTeam';

/** The checklist, kept in step with both rosters. With `refusedPicks`, it starts from those. */
export function useImportDraft(intoId: string, refusedPicks?: ImportPick[]) {
  const seasons = useRecords('seasons');
  const players = useRecords('players');
  const [start] = useState(() => {
    const pickedIds = new Set(refusedPicks?.map(({ sourcePlayerId }) => sourcePlayerId));
    const picked = players.filter(({ id }) => pickedIds.has(id));
    const fromId = picked[0]?.seasonId ?? seasonToImportFrom(seasons, players, intoId)?.id ?? '';
    return {
      fromId,
      choices: refusedPicks ? choicesOfPicks(inSeason(players, fromId), refusedPicks) : {},
      lostCount: pickedIds.size - picked.length,
    };
  });
  const [chosenFromId, setFromId] = useState(start.fromId);
  const [choices, setChoices] = useState<ImportChoices>(start.choices);
  const from =
    seasons.find(({ id }) => id === chosenFromId) ?? seasonToImportFrom(seasons, players, intoId);
  const fromId = from?.id ?? '';

  const rows = useMemo(
    () => previewImport(players, { fromId, intoId }, choices),
    [players, fromId, intoId, choices],
  );
  const choose = useCallback(
    (changes: ImportChoices) => setChoices((before) => ({ ...before, ...changes })),
    [],
  );
  const tickAll = (ticked: boolean) =>
    choose(Object.fromEntries(rows.map(({ source: { id } }) => [id, { ...choices[id], ticked }])));

  return {
    fromId,
    setFromId,
    rows,
    tickedCount: rows.filter(({ ticked }) => ticked).length,
    /** Refused picks whose source has been deleted since. */
    lostCount: start.lostCount,
    choose,
    tickAll,
  };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
