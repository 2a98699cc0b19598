import { numberAndName, playerName, type ImportRow } from '@hlm/shared';
import type { ReactNode } from 'react';
import { Box, Button, Icon, JerseyCircle, PositionChip, Row, TickRow } from '../../kit';
import { CardSlice } from '../CardSlice';
import { RestoreButton } from '../RestoreButton';
import type { RowFittings } from './Checklist';
import { describeRow } from './describeRow';
import { NumberFixer, UNDER_ROW } from './NumberFixer';
import type { ChooseFor, RowChoice } from './useChoices';

export interface CandidateRowProps extends ImportRow, RowFittings {
  chooseFor: ChooseFor;
  /** Said of the player, where the row has nothing more pressing to say. */
  note?: string;
  /** By default, whenever the row has a problem or a typed number. */
  showsNumber?: boolean;
  control?: ReactNode;
  /** Further fields, above the number's. */
  children?: ReactNode;
}

const SAME: RowChoice = { isSame: true };
const ANOTHER: RowChoice = { isSame: false, ticked: true };

/** A player who can be imported. */
export function CandidateRow(props: CandidateRowProps) {
  const { isFirst, isLast, chooseFor, onEdit, note, control, children, ...row } = props;
  const { source, copy, namesake, ticked, isSame, asksIfSame, problem, typedJersey } = row;
  const { showsNumber = !!problem || typedJersey !== undefined } = props;
  const choose = (choice: RowChoice) => chooseFor([row], choice);
  const { text, tone } = describeRow(row, note);
  const player = (
    <Box className="flex-1">
      <Row
        title={playerName(source)}
        titleTone={copy ? 'muted' : 'white'}
        tag={<PositionChip position={source.position} />}
        detail={text}
        detailTone={tone}
        leading={<JerseyCircle jersey={row.jersey} />}
        control={copy?.archived && <RestoreButton player={copy} onNumberTaken={onEdit} />}
      />
    </Box>
  );
  const answer = (label: string, relation: string, choice: RowChoice) => (
    <Button
      kind="secondary"
      label={label}
      spokenLabel={`${label}, ${playerName(source)} ${relation} ${playerName(namesake)}`}
      className="flex-1"
      onPress={() => choose(choice)}
    />
  );
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      {copy ? (
        <Box className="flex-row items-center pl-3">
          <Icon name={copy.archived ? 'archive-outline' : 'checkmark'} size={24} colour="muted" />
          {player}
        </Box>
      ) : (
        <Box className="flex-row items-center">
          <TickRow
            label={[numberAndName(source), source.position, text].filter(Boolean).join(', ')}
            ticked={ticked}
            onChange={(isTicked) => choose(isSame ? ANOTHER : { ticked: isTicked })}
            className="flex-1 pl-3"
          >
            {player}
          </TickRow>
          {control}
        </Box>
      )}
      {asksIfSame ? (
        <Box className={`${UNDER_ROW} max-w-[360px] flex-row`}>
          {answer('Yes', 'is', SAME)}
          {answer('No', 'is not', ANOTHER)}
        </Box>
      ) : (
        <>
          {children}
          {showsNumber && (
            <NumberFixer row={row} onType={(typed) => choose({ ticked, typedJersey: typed })} />
          )}
        </>
      )}
    </CardSlice>
  );
}
