import { countOf, SLOT_KEYS, type LineConfig } from '@hlm/shared';
import { useTeam } from '../../hooks/useTeam';
import { editorName } from '../../stores/season/lines';
import { Box, Card, IconButton, Tag, Text, Touchable, useFormatMoment } from '../kit';
import { KIND_LABELS, KIND_TONES } from './labels';

interface LinesCardProps {
  config: LineConfig;
  gameCount: number;
  onOpen: () => void;
  /** Absent for viewers. */
  onMenu?: () => void;
}

export function LinesCard({ config, gameCount, onOpen, onMenu }: LinesCardProps) {
  const { name, kind, slots, updatedAt, updatedBy } = config;
  const editor = useTeam(({ memberships }) => editorName(memberships, updatedBy));
  const formatMoment = useFormatMoment();
  const filled = `${SLOT_KEYS.filter((slot) => slots[slot]).length} of ${SLOT_KEYS.length} slots`;
  return (
    <Card stripe={KIND_TONES[kind]} className="flex-row items-center pr-1">
      <Touchable onPress={onOpen} className="flex-1 gap-1 py-3 pl-4 pr-2">
        <Box className="flex-row items-center gap-2">
          <Text variant="heading" className="shrink">
            {name}
          </Text>
          <Tag label={KIND_LABELS[kind]} tone={KIND_TONES[kind]} />
        </Box>
        <Text variant="detail" tone="soft">
          {gameCount > 0 ? `${filled} · Used by ${countOf(gameCount, 'game')}` : filled}
        </Text>
        <Text variant="detail">
          Edited {formatMoment(updatedAt, 'dateAndTime')} by {editor}
        </Text>
      </Touchable>
      {onMenu && (
        <IconButton icon="ellipsis-horizontal" label={`Options for ${name}`} onPress={onMenu} />
      )}
    </Card>
  );
}
