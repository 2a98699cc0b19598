import type { SlotKey } from '@hlm/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../stores/feedback';
import { watchRemoteEdits } from '../../stores/lines';

const LIT_MS = 2000;
const NONE: SlotKey[] = [];

/** Announces colleagues' edits to a configuration, and answers the slots that they just changed. */
export function useColleagueEdits(lineConfigId: string): SlotKey[] {
  const navigation = useNavigation();
  const [litSlots, setLitSlots] = useState(NONE);
  useEffect(
    () =>
      watchRemoteEdits(lineConfigId, ({ slots, colleague }) => {
        if (!navigation.isFocused()) return;
        if (colleague) showToast(`Updated by ${colleague}`);
        if (slots.length > 0) setLitSlots((lit) => [...new Set([...lit, ...slots])]);
      }),
    [lineConfigId, navigation],
  );
  useEffect(() => {
    if (litSlots === NONE) return;
    const timer = setTimeout(() => setLitSlots(NONE), LIT_MS);
    return () => clearTimeout(timer);
  }, [litSlots]);
  return litSlots;
}
