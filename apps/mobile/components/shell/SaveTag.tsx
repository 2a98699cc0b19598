import type { SaveStatus } from '../../stores/sync';
import { Tag } from '../kit';

const LOOKS = {
  uploaded: { label: 'Saved', tone: 'green' },
  onDevice: { label: 'On device', tone: 'blue' },
  unsaved: { label: 'Not saved', tone: 'red' },
} as const;

export const SaveTag = ({ status }: { status: SaveStatus }) => <Tag {...LOOKS[status]} />;
