import { playerName, POSITIONS, type PastedFix, type PastedRow, type Position } from '@hlm/shared';
import { useState } from 'react';
import { Box, Chips, FieldFrame, IconButton, TextBox } from '../../kit';
import { CandidateRow, type CandidateRowProps } from './CandidateRow';
import { UNDER_ROW } from './NumberFixer';

interface PastedPlayerRowProps extends Omit<CandidateRowProps, keyof PastedRow>, PastedRow {
  fix: PastedFix | undefined;
  onFix: (lineKey: string, fix: PastedFix) => void;
}

const POSITION_OPTIONS = POSITIONS.map((value) => ({ value, label: value }));

function describeGuesses([first, second]: PastedRow['guesses']): string | undefined {
  if (second) return 'Number and position guessed';
  return first && (first === 'number' ? 'Number guessed' : 'Position guessed');
}

/** A pasted player. What is wrong opens by itself, and the pencil opens the rest. */
export function PastedPlayerRow({
  lineKey,
  guesses,
  badName,
  fix,
  onFix,
  ...row
}: PastedPlayerRowProps) {
  const { source, ticked, problem, suggestion, typedJersey } = row;
  const [isOpened, setIsOpened] = useState(false);
  const isOpen = isOpened && ticked;
  const isRenamed = (fix?.firstName ?? fix?.lastName) !== undefined;
  const hasBadNumber = badName ? suggestion !== undefined : !!problem;
  const nameBox = (half: 'firstName' | 'lastName', label: string) => (
    <FieldFrame label={label} className="flex-1">
      <TextBox
        aria-label={`${label} of number ${source.jersey}`}
        invalid={badName === half}
        value={source[half]}
        onChangeText={(typed) => onFix(lineKey, { [half]: typed })}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FieldFrame>
  );
  return (
    <CandidateRow
      {...row}
      note={describeGuesses(guesses)}
      showsNumber={isOpen || hasBadNumber || typedJersey !== undefined}
      control={
        ticked &&
        !row.asksIfSame && (
          <IconButton
            icon={isOpen ? 'chevron-up' : 'pencil'}
            label={`Correct ${playerName(source)}`}
            onPress={() => setIsOpened(!isOpen)}
          />
        )
      }
    >
      {(isOpen || badName || (ticked && isRenamed)) && (
        <Box className={`${UNDER_ROW} flex-row`}>
          {nameBox('firstName', 'First name')}
          {nameBox('lastName', 'Last name')}
        </Box>
      )}
      {isOpen && (
        <Box className={UNDER_ROW}>
          <Chips
            label={`Position of ${playerName(source)}`}
            options={POSITION_OPTIONS}
            value={source.position}
            onChange={(position) => onFix(lineKey, { position: position as Position })}
          />
        </Box>
      )}
    </CandidateRow>
  );
}
