import { looseSpelling, type Membership } from '@hlm/shared';
import type { FormatMoment } from '../kit';

export interface ShownMember extends Membership {
  hasNamesake: boolean;
}

/** Staff of one name are numbered in the order they joined, alike on every device. */
export function numberNamesakes(members: readonly Membership[]): ShownMember[] {
  const inOrder = [...members].sort((a, b) => a.joinedAt.localeCompare(b.joinedAt));
  return inOrder.map((member) => {
    const spelling = looseSpelling(member.displayName);
    const namesakes = inOrder.filter(({ displayName }) => looseSpelling(displayName) === spelling);
    const hasNamesake = namesakes.length > 1;
    const number = hasNamesake ? ` (${namesakes.indexOf(member) + 1})` : '';
    return { ...member, displayName: member.displayName + number, hasNamesake };
  });
}

/** When a namesake joined, which tells the owner who is who. */
export const joiningOf = (member: ShownMember, formatMoment: FormatMoment): string | undefined =>
  member.hasNamesake ? `Joined ${formatMoment(member.joinedAt, 'dateAndTime')}` : undefined;
