import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackLayer } from './components/kit/FeedbackLayer';
import { CrashGuard } from './components/shell/CrashGuard';
import { AppGate } from './navigation/AppGate';
import { launch } from './stores/launch';
import { palette } from './theme/tokens';

export function App() {
  useEffect(launch, []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <CrashGuard>
          <AppGate />
          <FeedbackLayer />
        </CrashGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
