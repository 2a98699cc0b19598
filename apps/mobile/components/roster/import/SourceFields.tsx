import {
  countOf,
  type ImportSource,
  type LineConfig,
  type Season,
  type TeamData,
} from '@hlm/shared';
import { Box, Button, SectionLabel, Select, Text, TickRow } from '../../kit';

interface SourcePickerProps {
  into: Season;
  sources: ImportSource<TeamData>[];
  fromId: string;
  onChange: (fromId: string) => void;
  onPaste: () => void;
}

export function SourcePicker({ into, sources, fromId, onChange, onPaste }: SourcePickerProps) {
  const options = sources.map(({ data: { team }, season, playerCount }) => ({
    value: season.id,
    label: [team.id !== into.teamId && team.name, season.label, countOf(playerCount, 'player')]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    <Box className="-mt-2">
      <SectionLabel label="From season">
        <Button kind="link" label="Paste a list" className="-mr-2 shrink" onPress={onPaste} />
      </SectionLabel>
      <Select label="From season" options={options} value={fromId} onChange={onChange} />
    </Box>
  );
}

interface BringLinesProps {
  lines: LineConfig[];
  ticked: boolean;
  onChange: (ticked: boolean) => void;
}

const BRING_LINES = 'Bring the lines too';

export function BringLines({ lines, ticked, onChange }: BringLinesProps) {
  return (
    <TickRow label={BRING_LINES} ticked={ticked} onChange={onChange} className="gap-3 pl-[13px]">
      <Box className="flex-1">
        <Text tone="white">{BRING_LINES}</Text>
        <Text variant="detail" numberOfLines={2}>
          {lines.map(({ name }) => name).join(', ')}
        </Text>
      </Box>
    </TickRow>
  );
}
