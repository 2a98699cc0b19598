import {
  importOfRows,
  inSeason,
  likeliestSource,
  linesToImport,
  previewImport,
  type ImportSource,
  type Season,
  type TeamData,
} from '@hlm/shared';
import { useState } from 'react';
import { useSeasonRecords } from '../../../hooks/useTeam';
import { newId } from '../../../platform/ids';
import { Box, Placeholder } from '../../kit';
import { CandidateRow } from './CandidateRow';
import { Checklist } from './Checklist';
import { PlayersLabel } from './PlayersLabel';
import { BringLines, SourcePicker } from './SourceFields';
import { useChoices } from './useChoices';

interface SeasonChecklistProps {
  into: Season;
  sources: ImportSource<TeamData>[];
  onPaste: () => void;
  onDone: () => void;
}

/** Another season's players, kept in step with both rosters. */
export function SeasonChecklist({ into, sources, onPaste, onDone }: SeasonChecklistProps) {
  const roster = useSeasonRecords('players', into.id);
  const ownLines = useSeasonRecords('lineConfigs', into.id);
  const [chosenFromId, setFromId] = useState(() => likeliestSource(into, sources)?.season.id);
  const { choices, chooseFor } = useChoices();
  const [bringsLines, setBringsLines] = useState(false);
  const from =
    sources.find(({ season }) => season.id === chosenFromId) ?? likeliestSource(into, sources);
  const fromId = from?.season.id ?? '';

  const players = [...inSeason(from?.data.players ?? [], fromId), ...roster];
  const rows = previewImport(players, { fromId, intoId: into.id }, choices);
  const sourceLines = inSeason(from?.data.lineConfigs ?? [], fromId);
  const offeredLines = linesToImport(sourceLines, ownLines);
  const lines = bringsLines ? offeredLines : [];
  const hasTypedNumbers = Object.values(choices).some(({ typedJersey }) => typedJersey?.trim());

  const header = (
    <Box className="gap-2 pb-1">
      <SourcePicker {...{ into, sources, fromId, onPaste }} onChange={setFromId} />
      {offeredLines.length > 0 && (
        <BringLines lines={offeredLines} ticked={bringsLines} onChange={setBringsLines} />
      )}
      {rows.length === 0 ? (
        <Placeholder
          icon="shirt"
          title="No players in that season"
          message="Choose another season, or paste a list."
        />
      ) : (
        <PlayersLabel rows={rows} chooseFor={chooseFor} />
      )}
    </Box>
  );

  return (
    <Checklist
      intoId={into.id}
      rows={rows}
      renderRow={(row, fittings) => <CandidateRow {...row} {...fittings} chooseFor={chooseFor} />}
      header={header}
      lineCount={lines.length}
      unsaved={hasTypedNumbers ? 'the numbers you typed' : undefined}
      toImport={() => importOfRows(rows, lines, newId, sourceLines)}
      onDone={onDone}
    />
  );
}
