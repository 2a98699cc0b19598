import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ModalHost } from './components/kit/ModalHost';
import { QuestionDialog } from './components/kit/QuestionDialog';
import { CrashGuard } from './components/shell/CrashGuard';
import { TouchWatcher } from './components/shell/TouchWatcher';
import { AppGate } from './navigation/AppGate';
import { launch } from './stores/account/launch';
import { palette } from './theme/tokens';

export function App() {
  useEffect(launch, []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <TouchWatcher>
          <CrashGuard>
            <ModalHost>
              <AppGate />
              <QuestionDialog />
            </ModalHost>
          </CrashGuard>
        </TouchWatcher>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
