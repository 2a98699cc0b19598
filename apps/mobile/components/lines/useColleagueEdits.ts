import type { SpotKey } from '@hlm/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../stores/shell/feedback';
import { watchRemoteEdits } from '../../stores/season/lines';

const LIT_MS = 2000;
const NONE: SpotKey[] = [];

/** Announces colleagues' edits to a configuration, and returns the spots that they just changed. */
export function useColleagueEdits(lineConfigId: string | null): SpotKey[] {
  const isFocused = useIsFocused();
  const [litSpots, setLitSpots] = useState(NONE);
  useEffect(() => {
    if (!lineConfigId || !isFocused) return;
    return watchRemoteEdits(lineConfigId, ({ spots, colleague }) => {
      if (colleague) showToast(`Updated by ${colleague}`);
      if (spots.length > 0) setLitSpots((lit) => [...new Set([...lit, ...spots])]);
    });
  }, [lineConfigId, isFocused]);
  useEffect(() => {
    if (litSpots === NONE) return;
    const timer = setTimeout(() => setLitSpots(NONE), LIT_MS);
    return () => clearTimeout(timer);
  }, [litSpots]);
  return litSpots;
}
