import { OFFLINE_ADVICE } from '../../platform/offlineShell';
import { Callout } from '../kit';

/** Shown only in a browser that can't be relied on at the rink. */
export const OfflineAdvice = () =>
  OFFLINE_ADVICE ? <Callout stripe="amber" message={OFFLINE_ADVICE} /> : null;
