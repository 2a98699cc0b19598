import {
  importOfRows,
  type ImportRow,
  type ImportSource,
  type Season,
  type TeamData,
} from '@hlm/shared';
import { useHeaderHeight } from '@react-navigation/elements';
import { useRef, useState } from 'react';
import { FlatList, KeyboardAvoidingView } from 'react-native';
import { newId } from '../../../platform/ids';
import { attempt, showToast } from '../../../stores/feedback';
import { importRoster } from '../../../stores/roster';
import { COLUMN, Screen } from '../../shell/Screen';
import { placeIn } from '../CardSlice';
import { PlayerSheet } from '../PlayerSheet';
import { useRowsInView } from '../useRowsInView';
import { CandidateRow } from './CandidateRow';
import { ChecklistHeading } from './ChecklistHeading';
import { describeImport } from './describeImport';
import { ImportFooter } from './ImportFooter';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';
import { useImportDraft } from './useImportDraft';

interface ImportChecklistProps {
  into: Season;
  sources: ImportSource<TeamData>[];
  onDone: () => void;
}

/** Enough for a usual roster. Every row that is drawn slows a tick a little. */
const SCREENS_DRAWN = 7;
const DRAWING_MS = 100;

export function ImportChecklist({ into, sources, onDone }: ImportChecklistProps) {
  const draft = useImportDraft(into, sources);
  const { rows, tickedCount, lines, choose } = draft;
  const markSaved = useAskBeforeLeaving(draft.hasTypedNumbers);
  const list = useRef<FlatList<ImportRow>>(null);
  const [editedId, setEditedId] = useState<string>();

  const show = (item?: ImportRow) =>
    item && list.current?.scrollToItem({ item, viewPosition: 0.3 });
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
        <FlatList
          ref={list}
          data={rows}
          keyExtractor={({ source }) => source.id}
          initialNumToRender={useRowsInView()}
          windowSize={SCREENS_DRAWN}
          keyboardShouldPersistTaps="handled"
          // On Android, a clipped row's number box would lose the keyboard.
          removeClippedSubviews={false}
          tabIndex={0}
          contentContainerClassName={COLUMN}
          // A row that is not drawn yet has no place. Going towards it gets it drawn.
          onScrollToIndexFailed={({ index, averageItemLength }) => {
            list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
            setTimeout(() => show(rows[index]), DRAWING_MS);
          }}
          ListHeaderComponent={<ChecklistHeading draft={draft} into={into} sources={sources} />}
          renderItem={({ item, index }) => (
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
