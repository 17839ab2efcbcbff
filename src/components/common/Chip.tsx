import { StyleSheet } from 'react-native';
import { colors, fonts, MIN_TOUCH_SIZE, radius, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A `button` chip opens a list of options and shows a chevron. */
  role: 'button' | 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps) {
  const color = isSelected ? 'link' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {role !== 'button' && isSelected && <Icon name="checkmark" size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {role === 'button' && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.header,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { fontFamily: fonts.medium },
});
