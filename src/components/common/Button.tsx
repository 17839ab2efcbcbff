import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  color: ColorName;
  backgroundColor?: string;
  borderColor?: string;
}

const VARIANTS = {
  primary: { color: 'onPrimary', backgroundColor: colors.primary },
  tinted: { color: 'link', backgroundColor: colors.tint },
  outlined: { color: 'text', backgroundColor: colors.surface, borderColor: colors.inputBorder },
  success: { color: 'onPrimary', backgroundColor: colors.success },
  danger: { color: 'onPrimary', backgroundColor: colors.danger },
  link: { color: 'link' },
  dangerLink: { color: 'danger' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, isCompact, isLoading, isDisabled } = props;
  const { color, ...surfaceStyle }: Appearance = VARIANTS[variant];

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        surfaceStyle,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant={isCompact ? 'label' : 'item'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
});
