import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

/** Keeps a screen above the keyboard on Android, whose edge-to-edge window does not resize. iOS insets scroll views. */
export function KeyboardLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.layout}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
