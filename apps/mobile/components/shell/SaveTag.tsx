import {
  selectLogStatus,
  selectSaveStatus,
  useSync,
  type SaveStatus,
} from '../../stores/sync/sync';
import { Tag } from '../kit';

function SaveTag({ status, doneLabel }: { status: SaveStatus | 'refused'; doneLabel: string }) {
  if (status === 'uploaded') return <Tag label={doneLabel} tone="green" />;
  if (status === 'onDevice') return <Tag label="On device" tone="blue" />;
  return <Tag label={status === 'refused' ? 'Not uploaded' : 'Not saved'} tone="red" />;
}

export const EditsSaveTag = () => <SaveTag doneLabel="Saved" status={useSync(selectSaveStatus)} />;

export const RecordingSaveTag = ({ gameId }: { gameId: string }) => (
  <SaveTag doneLabel="Uploaded" status={useSync((state) => selectLogStatus(state, gameId).state)} />
);
