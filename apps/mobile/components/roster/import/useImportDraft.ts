import {
  inSeason,
  likeliestSource,
  linesToImport,
  previewImport,
  type ImportChoices,
  type ImportSource,
  type Season,
  type TeamData,
} from '@hlm/shared';
import { useState } from 'react';
import { useSeasonRecords } from '../../../hooks/useTeam';

/** The checklist, kept in step with both rosters. */
export function useImportDraft(into: Season, sources: ImportSource<TeamData>[]) {
  const roster = useSeasonRecords('players', into.id);
  const ownLines = useSeasonRecords('lineConfigs', into.id);
  const [chosenFromId, setFromId] = useState(() => likeliestSource(into, sources)?.season.id);
  const [choices, setChoices] = useState<ImportChoices>({});
  const [bringsLines, setBringsLines] = useState(false);
  const from =
    sources.find(({ season }) => season.id === chosenFromId) ?? likeliestSource(into, sources);
  const fromId = from?.season.id ?? '';

  const players = [...inSeason(from?.data.players ?? [], fromId), ...roster];
  const rows = previewImport(players, { fromId, intoId: into.id }, choices);
  const offeredLines = linesToImport(inSeason(from?.data.lineConfigs ?? [], fromId), ownLines);

  const choose = (changes: ImportChoices) => setChoices((before) => ({ ...before, ...changes }));
  // Whether a namesake is another person is decided on their own row.
  const tickAll = (ticked: boolean) =>
    choose(
      Object.fromEntries(
        rows
          .filter(({ namesake }) => !ticked || !namesake)
          .map(({ source: { id } }) => [id, { ...choices[id], ticked }]),
      ),
    );

  return {
    fromId,
    setFromId,
    rows,
    tickedCount: rows.filter(({ ticked }) => ticked).length,
    hasTypedNumbers: Object.values(choices).some(({ typedJersey }) => typedJersey?.trim()),
    choose,
    tickAll,
    offeredLines,
    lines: bringsLines ? offeredLines : [],
    setBringsLines,
  };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
