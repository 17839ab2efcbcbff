import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../../constants/theme';

/** The blue panel at the top of every screen. It extends under the status bar. */
export function HeaderPanel({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.link, colors.primary]}
      style={[styles.panel, { paddingTop: Math.max(insets.top, spacing.md) + spacing.sm }, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
