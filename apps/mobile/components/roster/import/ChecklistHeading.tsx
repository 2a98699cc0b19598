import { countOf, inSeason, sortSeasons } from '@hlm/shared';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useTeam';
import { Box, Button, Placeholder, SectionLabel, Select, Text } from '../../kit';
import type { ImportDraft } from './useImportDraft';

interface ChecklistHeadingProps {
  draft: ImportDraft;
  intoId: string;
  /** Why the server refused the import that is being fixed. */
  refusal?: string;
}

export function ChecklistHeading({ draft, intoId, refusal }: ChecklistHeadingProps) {
  const { fromId, setFromId, rows, tickedCount, lostCount, tickAll } = draft;
  const seasons = useRecords('seasons');
  const players = useRecords('players');
  const options = useMemo(
    () =>
      sortSeasons(seasons.filter(({ id }) => id !== intoId))
        .reverse()
        .map(({ id, label }) => ({
          value: id,
          label: `${label} · ${countOf(inSeason(players, id).length, 'player')}`,
        })),
    [seasons, players, intoId],
  );
  const isAllImported = rows.every(({ copy }) => copy);
  return (
    <Box className="gap-1 pb-1">
      {refusal && <Text tone="amber">This import didn’t sync: {refusal}</Text>}
      {lostCount > 0 && (
        <Text tone="amber">
          It leaves out {countOf(lostCount, 'chosen player')}, deleted from that season since.
        </Text>
      )}
      <SectionLabel label="From season" />
      <Select label="From season" options={options} value={fromId} onChange={setFromId} />
      <Box className="mt-2">
        {rows.length === 0 ? (
          <Placeholder
            icon="shirt"
            title="No players in that season"
            message="Choose another season, or go back and add players one by one."
          />
        ) : (
          <SectionLabel label="Players" count={`${tickedCount} chosen`}>
            <Box className="-mr-2 flex-row">
              <Button
                kind="link"
                label="All"
                onPress={() => tickAll(true)}
                disabled={isAllImported}
              />
              <Button
                kind="link"
                label="None"
                onPress={() => tickAll(false)}
                disabled={isAllImported}
              />
            </Box>
          </SectionLabel>
        )}
      </Box>
    </Box>
  );
}
