import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  isInHeader?: boolean;
}

export function IconButton({ icon, label, onPress, isInHeader }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isInHeader && styles.inHeader]}
    >
      <Icon name={icon} size={22} color={isInHeader ? 'onPrimary' : 'secondaryText'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  inHeader: { backgroundColor: colors.onPrimaryOverlay },
});
