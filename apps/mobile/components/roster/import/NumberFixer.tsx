import { playerName, type ImportRow } from '@hlm/shared';
import { Box, Button, Text, TextBox } from '../../kit';

/** The classes of a field under a checklist's row, in line with its number. */
export const UNDER_ROW = 'gap-2 pb-3 pl-12 pr-3';

const BOX = { width: 64, textAlign: 'center' } as const;

/** Settles a clash in its row. The suggestion takes a tap, so nobody is renumbered unseen. */
export function NumberFixer({ row, onType }: { row: ImportRow; onType: (typed: string) => void }) {
  const { source, typedJersey = '', suggestion } = row;
  return (
    <Box className={`${UNDER_ROW} flex-row flex-wrap items-center`}>
      <Text variant="detail" tone="soft">
        New number
      </Text>
      <TextBox
        aria-label={`New number for ${playerName(source)}`}
        invalid={suggestion !== undefined && typedJersey !== ''}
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
