import type { Level, Role } from '@hlm/shared';
import type { Tone } from '../kit';

export const LEVEL_LABELS: Record<Level, string> = {
  youth: 'Youth',
  high_school: 'High school',
  competitive: 'Competitive',
  other: 'Other',
};

export const ROLE_POWERS: Record<Role, string> = {
  owner: 'Manages the team and its staff',
  editor: 'Edits the roster, lines and games',
  viewer: 'Sees everything, changes nothing',
};

export const ROLE_TAGS: Record<Role, { label: string; tone: Tone }> = {
  owner: { label: 'Owner', tone: 'teal' },
  editor: { label: 'Editor', tone: 'blue' },
  viewer: { label: 'Viewer', tone: 'purple' },
};
