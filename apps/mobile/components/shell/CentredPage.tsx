import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../kit/AboveKeyboard';
import { Scroller } from '../kit/Scroller';

/** A page outside the navigator, with one narrow column in its middle. */
export function CentredPage({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <Scroller contentClassName="grow justify-center p-6">
        <View
          className="w-full max-w-[420px] gap-4 self-center"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          {children}
        </View>
      </Scroller>
    </AboveKeyboard>
  );
}
