import { useEffect, useId } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useFeedback, type Toast } from '../../stores/feedback';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Box } from './primitives';
import { Text } from './Text';

const TAB_BAR_CLEARANCE = 88;

function ToastBar({ toast, atTop }: { toast: Toast; atTop?: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  const { message, action } = toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);
  const act = () => {
    hideToast();
    action?.onPress();
  };
  return (
    // Without an action, touches go through to the screen beneath.
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute left-4 right-4 items-center"
      style={atTop ? { top: top + 8 } : { bottom: bottom + TAB_BAR_CLEARANCE }}
    >
      <Box
        role="status"
        className="min-h-11 max-w-full flex-row items-center gap-2 rounded-lg border border-muted bg-raised px-4"
      >
        <Text tone="white" className="shrink py-2">
          {message}
        </Text>
        {action && <Button kind="link" label={action.label} onPress={act} />}
      </Box>
    </View>
  );
}

function QuestionDialog() {
  const question = useFeedback((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <Overlay label={title} centred onClose={() => answer(false)}>
      <ScrollView className="grow-0" contentContainerClassName="gap-3 p-4">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message ? <Text>{message}</Text> : null}
        <Box className="mt-1 flex-row gap-2">
          <Button
            kind="secondary"
            label={cancelLabel}
            onPress={() => answer(false)}
            className="flex-1"
          />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
            className="flex-1"
          />
        </Box>
      </ScrollView>
    </Overlay>
  );
}

/** Shows toasts and questions. Each sheet has a layer, since on a phone nothing outside can cover it. */
export function FeedbackLayer({ atTop }: { atTop?: boolean }) {
  const id = useId();
  const isTopmost = useFeedback(({ layers }) => layers.at(-1) === id);
  const toast = useFeedback((state) => state.toast);
  useEffect(() => {
    useFeedback.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () =>
      useFeedback.setState(({ layers }) => ({ layers: layers.filter((other) => other !== id) }));
  }, [id]);
  if (!isTopmost) return null;
  return (
    <>
      {toast && <ToastBar toast={toast} atTop={atTop} />}
      <QuestionDialog />
    </>
  );
}
