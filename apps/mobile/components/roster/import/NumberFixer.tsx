import { playerName, type ImportRow } from '@hlm/shared';
import { Box, Button, Text, TextBox } from '../../kit';

const BOX = { width: 64, textAlign: 'center' } as const;

/** Settles a clash in its row. The suggestion takes a tap, so nobody is renumbered unseen. */
export function NumberFixer({ row, onType }: { row: ImportRow; onType: (typed: string) => void }) {
  const { source, typedJersey = '', problem, suggestion } = row;
  return (
    <Box className="flex-row flex-wrap items-center gap-2 pb-3 pl-12 pr-3">
      <Text variant="detail" tone="soft">
        New number
      </Text>
      <TextBox
        aria-label={`New number for ${playerName(source)}`}
        invalid={!!problem && typedJersey !== ''}
        value={typedJersey}
        onChangeText={onType}
        keyboardType="number-pad"
        selectTextOnFocus
        style={BOX}
      />
      {suggestion !== undefined && (
        <Button
          kind="secondary"
          label={`Use ${suggestion}`}
          spokenLabel={`Use ${suggestion} for ${playerName(source)}`}
          onPress={() => onType(String(suggestion))}
        />
      )}
    </Box>
  );
}
