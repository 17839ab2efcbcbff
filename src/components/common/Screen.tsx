import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/common/useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** A ScrollContent or a list. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  const bottomInset = useBottomInset();

  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header}
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
