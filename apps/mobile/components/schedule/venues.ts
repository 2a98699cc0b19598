import type { Game } from '@hlm/shared';

export const VENUE_LABELS: Record<Game['homeAway'], string> = { home: 'Home', away: 'Away' };

/** "Home · Northside Arena". */
export const describeVenue = ({ homeAway, location }: Game): string =>
  [VENUE_LABELS[homeAway], location].filter(Boolean).join(' · ');
