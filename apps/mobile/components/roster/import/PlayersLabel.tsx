import type { ImportRow } from '@hlm/shared';
import { Box, Button, SectionLabel } from '../../kit';
import type { ChooseFor } from './useChoices';

/** Heads a checklist's rows, with All and None. */
export function PlayersLabel({ rows, chooseFor }: { rows: ImportRow[]; chooseFor: ChooseFor }) {
  // Whether a namesake is another person is decided on their own row.
  const open = rows.filter(({ copy, isSame }) => !copy && !isSame);
  const tickAll = (label: string, ticked: boolean) => (
    <Button
      kind="link"
      label={label}
      onPress={() => chooseFor(open, { ticked })}
      disabled={open.length === 0}
    />
  );
  return (
    <SectionLabel label="Players" count={`${rows.filter(({ ticked }) => ticked).length} chosen`}>
      <Box className="-mr-2 flex-row">
        {tickAll('All', true)}
        {tickAll('None', false)}
      </Box>
    </SectionLabel>
  );
}
