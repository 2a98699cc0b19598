import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '../../../stores/shell/feedback';

/** Asks before Back drops what is `unsaved`. Returns the function that says it has been saved. */
export function useAskBeforeLeaving(unsaved: string | undefined): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(unsaved !== undefined, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await askToConfirm({
        title: `Discard ${unsaved}?`,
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
