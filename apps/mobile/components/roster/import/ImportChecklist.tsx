import { useHeaderHeight } from '@react-navigation/elements';
import {
  describeImport,
  importOfRows,
  type ImportRow,
  type ImportSource,
  type Season,
  type TeamData,
} from '@hlm/shared';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { newId } from '../../../platform/ids';
import { attempt, showToast } from '../../../stores/shell/feedback';
import { importRoster } from '../../../stores/season/roster';
import { List, type ListHandle } from '../../kit';
import { COLUMN, Screen } from '../../shell/Screen';
import { placeIn } from '../CardSlice';
import { PlayerSheet } from '../PlayerSheet';
import { useRowsInView } from '../useRowsInView';
import { CandidateRow } from './CandidateRow';
import { ChecklistHeading } from './ChecklistHeading';
import { ImportFooter } from './ImportFooter';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';
import { useImportDraft } from './useImportDraft';

interface ImportChecklistProps {
  into: Season;
  sources: ImportSource<TeamData>[];
  onDone: () => void;
}

export function ImportChecklist({ into, sources, onDone }: ImportChecklistProps) {
  const draft = useImportDraft(into, sources);
  const { rows, tickedCount, lines, choose } = draft;
  const markSaved = useAskBeforeLeaving(draft.hasTypedNumbers);
  const list = useRef<ListHandle>(null);
  const [editedId, setEditedId] = useState<string>();

  const show = (item?: ImportRow) => item && list.current?.show(item.source.id);
  const send = () => {
    importRoster(into.id, importOfRows(rows, lines, newId));
    showToast(`Imported ${describeImport(tickedCount, lines.length)}`);
    markSaved();
    onDone();
  };
  const footer = <ImportFooter draft={draft} onShow={show} onImport={() => attempt(send)} />;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={{ flex: 1 }}
    >
      <Screen scrolls={false} footer={footer}>
        <List
          ref={list}
          items={rows}
          keyOf={({ source }) => source.id}
          firstCount={useRowsInView()}
          contentClassName={COLUMN}
          header={<ChecklistHeading draft={draft} into={into} sources={sources} />}
          renderItem={(item, index) => (
            <CandidateRow
              {...item}
              {...placeIn(rows, index)}
              onChoose={choose}
              onEdit={setEditedId}
            />
          )}
        />
        {editedId && <PlayerSheet playerId={editedId} onClose={() => setEditedId(undefined)} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
