import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, spacing } from '../../constants/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps) {
  if (onPress) {
    return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  }
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
