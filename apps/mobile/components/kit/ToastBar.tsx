import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useFeedback, type Toast } from '../../stores/shell/feedback';
import { Button } from './Button';
import { Box } from './primitives';
import { Text } from './Text';

const TAB_BAR_CLEARANCE = 88;

export function ToastBar({ toast, isOverSheet }: { toast: Toast; isOverSheet?: boolean }) {
  const insets = useSafeAreaInsets();
  const top = useFeedback(({ toastTop }) => (isOverSheet ? insets.top : toastTop));
  const action = useFeedback(({ areToastsPlain }) => (areToastsPlain ? undefined : toast.action));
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
      style={top === undefined ? { bottom: insets.bottom + TAB_BAR_CLEARANCE } : { top: top + 8 }}
    >
      <Box
        role="status"
        className="min-h-11 max-w-full flex-row items-center gap-2 rounded-lg border border-muted bg-raised px-4"
      >
        <Text tone="white" className="shrink py-2">
          {toast.message}
        </Text>
        {action && <Button kind="link" label={action.label} onPress={act} />}
      </Box>
    </View>
  );
}
