import { useHeaderHeight } from '@react-navigation/elements';
import { describeImport, type ImportInput, type ImportRow } from '@hlm/shared';
import { useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { importRoster } from '../../../stores/season/roster';
import { attempt, showToast } from '../../../stores/shell/feedback';
import { List, type ListHandle } from '../../kit';
import { COLUMN, Screen } from '../../shell/Screen';
import { placeIn, type SlicePlace } from '../CardSlice';
import { PlayerSheet } from '../PlayerSheet';
import { useRowsInView } from '../useRowsInView';
import { ImportFooter } from './ImportFooter';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';

export interface RowFittings extends SlicePlace {
  /** Opens a player who is already on the roster. */
  onEdit: (playerId: string) => void;
}

interface ChecklistProps<Row extends ImportRow> {
  intoId: string;
  rows: Row[];
  renderRow: (row: Row, fittings: RowFittings) => ReactElement;
  header: ReactElement;
  /** Follows the rows. Each has a key. */
  after?: ReactElement[];
  lineCount?: number;
  /** Stands over the button while no row needs the coach. */
  note?: string;
  /** What Back would lose, such as "the numbers you typed". */
  unsaved: string | undefined;
  toImport: () => ImportInput;
  onDone: () => void;
}

/** The players to import, from a season or a pasted list, over the button that imports them. */
export function Checklist<Row extends ImportRow>(props: ChecklistProps<Row>) {
  const { intoId, rows, renderRow, header, after = [], lineCount = 0, toImport, onDone } = props;
  const markSaved = useAskBeforeLeaving(props.unsaved);
  const list = useRef<ListHandle>(null);
  const [editedId, setEditedId] = useState<string>();

  const tickedCount = rows.filter(({ ticked }) => ticked).length;
  const additions = describeImport(tickedCount, lineCount);
  const addsNothing = tickedCount + lineCount === 0;
  const send = () => {
    importRoster(intoId, toImport());
    showToast(addsNothing ? 'Matched with the roster' : `Imported ${additions}`);
    markSaved();
    onDone();
  };
  const onlyMatches =
    addsNothing && rows.some(({ isSame, namesake }) => isSame && !namesake?.archived);
  const footer = (
    <ImportFooter
      rows={rows}
      note={props.note}
      label={onlyMatches ? 'Match with the roster' : `Import ${additions}`}
      isEmpty={addsNothing && !onlyMatches}
      onShow={({ source }) => list.current?.show(source.id)}
      onImport={() => attempt(send)}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={{ flex: 1 }}
    >
      <Screen scrolls={false} footer={footer}>
        <List<Row | ReactElement>
          ref={list}
          items={[...rows, ...after]}
          keyOf={(item) => ('source' in item ? item.source.id : String(item.key))}
          firstCount={useRowsInView()}
          contentClassName={COLUMN}
          header={header}
          renderItem={(item, index) =>
            'source' in item
              ? renderRow(item, { ...placeIn(rows, index), onEdit: setEditedId })
              : item
          }
        />
        {editedId && <PlayerSheet playerId={editedId} onClose={() => setEditedId(undefined)} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
