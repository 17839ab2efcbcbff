import { StyleSheet, type ViewProps } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { Row } from '../common/Row';

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The bordered box of a text input or a picker. */
export function InputFrame({ isFocused, hasError, style, ...props }: InputFrameProps) {
  return (
    <Row
      style={[styles.frame, style, isFocused && styles.focused, hasError && styles.invalid]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
});
