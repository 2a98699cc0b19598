import {
  countOf,
  importOfPasted,
  isListedPlayer,
  previewPasted,
  readPastedList,
  type PastedEdits,
  type PastedFix,
  type PastedLine,
} from '@hlm/shared';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSeasonRecords } from '../../../hooks/useTeam';
import { newId } from '../../../platform/ids';
import { reasonOf } from '../../../stores/shell/feedback';
import { Box, Button, FieldFrame, SectionLabel, Text, TextBox } from '../../kit';
import { placeIn } from '../CardSlice';
import { Checklist } from './Checklist';
import { PassedOverLine } from './PassedOverLine';
import { PastedPlayerRow } from './PastedPlayerRow';
import { PlayersLabel } from './PlayersLabel';
import { useChoices } from './useChoices';

const LABEL = 'Your list';
const EXAMPLE = '4 Noah Tremblay D\n9 Ana Novak C\n31 Sam Lee G';
/** It scrolls within itself, so that the players show beneath it. */
const FIELD = { height: 112, textAlignVertical: 'top' } as const;
/** More than a keyboard's suggestion adds at once. */
const SHORTEST_PASTE = 30;

function read(text: string): { lines: PastedLine[]; refusal?: string } {
  try {
    return { lines: readPastedList(text) };
  } catch (error) {
    return { lines: [], refusal: reasonOf(error) };
  }
}

/** A field to paste into, and under it the players that it holds. The text never leaves the screen. */
export function PastedChecklist({ intoId, onDone }: { intoId: string; onDone: () => void }) {
  const roster = useSeasonRecords('players', intoId);
  const [text, setText] = useState('');
  const [fixes, setFixes] = useState<PastedEdits['fixes']>({});
  const [isSwapped, setIsSwapped] = useState(false);
  const { choices, chooseFor } = useChoices();
  const { lines, refusal } = read(text);
  const rows = previewPasted(lines, { id: intoId, roster }, { fixes, choices, isSwapped });
  const passedOver = lines.filter((line) => !isListedPlayer(line, fixes));

  const fix = (lineKey: string, change: PastedFix) =>
    setFixes((before) => ({ ...before, [lineKey]: { ...before[lineKey], ...change } }));
  const changeText = (typed: string) => {
    // The keyboard would hide the players.
    if (typed.length - text.length >= SHORTEST_PASTE) Keyboard.dismiss();
    setText(typed);
  };

  const header = (
    <Box className="gap-2 pb-1">
      <FieldFrame label={LABEL} error={refusal}>
        <TextBox
          aria-label={LABEL}
          multiline
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          invalid={!!refusal}
          placeholder={EXAMPLE}
          value={text}
          onChangeText={changeText}
          style={FIELD}
        />
      </FieldFrame>
      {rows.length > 0 ? (
        <PlayersLabel rows={rows} chooseFor={chooseFor} />
      ) : (
        <Text tone="muted">
          {lines.length > 0
            ? 'No players found. Give each one a line, with their name.'
            : 'Copy your roster from a spreadsheet, a league’s page or a message, and paste it here. Only names, numbers, positions and shooting sides are kept.'}
        </Text>
      )}
    </Box>
  );
  const swap = (
    <Button
      key="swap"
      kind="link"
      label="Swap first and last names"
      className="mt-1"
      onPress={() => setIsSwapped(!isSwapped)}
    />
  );
  const passedOverLabel = (
    <Box key="passed over" className="pb-2 pt-3">
      <SectionLabel label="Passed over" count={passedOver.length} />
    </Box>
  );

  return (
    <Checklist
      intoId={intoId}
      rows={rows}
      renderRow={(row, fittings) => (
        <PastedPlayerRow
          {...row}
          {...fittings}
          chooseFor={chooseFor}
          fix={fixes[row.lineKey]}
          onFix={fix}
        />
      )}
      header={header}
      after={[
        ...(rows.length > 0 ? [swap] : []),
        ...(passedOver.length > 0 ? [passedOverLabel] : []),
        ...passedOver.map(({ key, text: lineText }, index) => (
          <PassedOverLine
            key={key}
            text={lineText}
            {...placeIn(passedOver, index)}
            onAdd={() => fix(key, { isPlayer: true })}
          />
        )),
      ]}
      note={
        passedOver.length > 0
          ? `${countOf(passedOver.length, 'line')} passed over, listed at the end.`
          : undefined
      }
      unsaved={text.trim() ? 'this list' : undefined}
      toImport={() => importOfPasted(rows, newId)}
      onDone={onDone}
    />
  );
}
