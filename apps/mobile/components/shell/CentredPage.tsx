import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A page outside the navigator, with one narrow column in its middle. */
export function CentredPage({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        contentContainerClassName="grow justify-center p-6"
        keyboardShouldPersistTaps="handled"
      >
        <View
          className="w-full max-w-[420px] gap-4 self-center"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
