import type { SaveStatus } from '../../stores/sync';
import { Tag } from '../kit';

const LOOKS = {
  uploaded: { label: 'Saved', tone: 'green' },
  onDevice: { label: 'On device', tone: 'blue' },
  unsaved: { label: 'Not saved', tone: 'red' },
} as const;

export function SaveTag({ status, uploadedLabel }: { status: SaveStatus; uploadedLabel?: string }) {
  const { label, tone } = LOOKS[status];
  return <Tag label={(status === 'uploaded' && uploadedLabel) || label} tone={tone} />;
}
