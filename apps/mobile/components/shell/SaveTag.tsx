import { selectRecordingStatus } from '../../stores/recordings';
import { selectSaveStatus, useSync, type SaveStatus } from '../../stores/sync';
import { Tag } from '../kit';

function SaveTag({ status, doneLabel }: { status: SaveStatus; doneLabel: string }) {
  if (status === 'uploaded') return <Tag label={doneLabel} tone="green" />;
  return status === 'onDevice' ? (
    <Tag label="On device" tone="blue" />
  ) : (
    <Tag label="Not saved" tone="red" />
  );
}

export const EditsSaveTag = () => <SaveTag doneLabel="Saved" status={useSync(selectSaveStatus)} />;

export const RecordingSaveTag = ({ gameId }: { gameId: string }) => (
  <SaveTag doneLabel="Uploaded" status={useSync((state) => selectRecordingStatus(state, gameId))} />
);
