import { useHeaderHeight } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../stores/shell/feedback';

/** Shows toasts just under this screen's header, for a screen whose controls fill its foot. */
export function useToastsAtTop(ownHeaderHeight = 0, { areToastsPlain = false } = {}): void {
  const isFocused = useIsFocused();
  const toastTop = useHeaderHeight() + ownHeaderHeight;
  useEffect(() => {
    if (!isFocused) return;
    useFeedback.setState({ toastTop, areToastsPlain });
    return () => useFeedback.setState({ toastTop: undefined, areToastsPlain: false });
  }, [isFocused, toastTop, areToastsPlain]);
}
