import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '../../../stores/shell/feedback';

/** Asks before Back drops typed numbers. Returns the function that says they have been saved. */
export function useAskBeforeLeaving(hasTypedNumbers: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasTypedNumbers, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await askToConfirm({
        title: 'Discard the numbers you typed?',
        message: 'Nobody has been imported yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
  };
}
