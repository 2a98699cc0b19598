import { countOf, type ImportSource, type Season, type TeamData } from '@hlm/shared';
import { Box, Button, Placeholder, SectionLabel, Select, Text, TickRow } from '../../kit';
import type { ImportDraft } from './useImportDraft';

interface ChecklistHeadingProps {
  draft: ImportDraft;
  into: Season;
  sources: ImportSource<TeamData>[];
}

const BRING_LINES = 'Bring the lines too';

export function ChecklistHeading({ draft, into, sources }: ChecklistHeadingProps) {
  const { fromId, setFromId, rows, tickedCount, tickAll, offeredLines, lines } = draft;
  const options = sources.map(({ data: { team }, season, playerCount }) => ({
    value: season.id,
    label: [team.id !== into.teamId && team.name, season.label, countOf(playerCount, 'player')]
      .filter(Boolean)
      .join(' · '),
  }));
  const isAllImported = rows.every(({ copy }) => copy);
  return (
    <Box className="gap-1 pb-1">
      <SectionLabel label="From season" />
      <Select label="From season" options={options} value={fromId} onChange={setFromId} />
      {offeredLines.length > 0 && (
        <TickRow
          label={BRING_LINES}
          ticked={lines.length > 0}
          onChange={draft.setBringsLines}
          className="mt-2 gap-3 pl-[13px]"
        >
          <Box className="flex-1">
            <Text tone="white">{BRING_LINES}</Text>
            <Text variant="detail" numberOfLines={2}>
              {offeredLines.map(({ name }) => name).join(', ')}
            </Text>
          </Box>
        </TickRow>
      )}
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
