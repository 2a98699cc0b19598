import { numberAndName, playerName, type ImportChoices, type ImportRow } from '@hlm/shared';
import { Box, Icon, JerseyCircle, PositionChip, Row, TickRow } from '../../kit';
import { CardSlice, type SlicePlace } from '../CardSlice';
import { RestoreButton } from '../RestoreButton';
import { describeRow } from './describeRow';
import { NumberFixer } from './NumberFixer';

interface CandidateRowProps extends ImportRow, SlicePlace {
  onChoose: (choices: ImportChoices) => void;
  onEdit: (playerId: string) => void;
}

/** A player of the earlier season. */
export function CandidateRow({ isFirst, isLast, onChoose, onEdit, ...row }: CandidateRowProps) {
  const { source, copy, ticked, problem, typedJersey } = row;
  const { text, tone } = describeRow(row);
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
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      {copy ? (
        <Box className="flex-row items-center pl-3">
          <Icon name={copy.archived ? 'archive-outline' : 'checkmark'} size={24} colour="muted" />
          {player}
        </Box>
      ) : (
        <TickRow
          label={[numberAndName(source), source.position, text].filter(Boolean).join(', ')}
          ticked={ticked}
          onChange={(isTicked) => onChoose({ [source.id]: { ticked: isTicked } })}
          className="pl-3"
        >
          {player}
        </TickRow>
      )}
      {(problem || typedJersey !== undefined) && (
        <NumberFixer
          row={row}
          onType={(typed) => onChoose({ [source.id]: { ticked, typedJersey: typed } })}
        />
      )}
    </CardSlice>
  );
}
