import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HeaderGradient } from '../../components/HeaderGradient';
import { spacing } from '../../theme';

/** Room between the focused field and the keyboard, for the form's submit button. */
const KEYBOARD_OFFSET = 140;

export function AuthLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.screen}>
      <HeaderGradient />
      <SafeAreaView style={styles.screen}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
