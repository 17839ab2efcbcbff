import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
  /** Moves children to a new line when they do not fit, as with large text. */
  canWrap?: boolean;
}

export function Row({ gap = 'sm', isSpread, canWrap, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpread && styles.spread,
        canWrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
