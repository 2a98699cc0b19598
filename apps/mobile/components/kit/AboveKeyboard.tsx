import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** Fills the part of the window that the keyboard leaves. */
export const AboveKeyboard = ({ children }: { children: ReactNode }) => (
  <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
    {children}
  </KeyboardAvoidingView>
);
