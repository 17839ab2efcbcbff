import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { InputFrame } from './InputFrame';

interface PickerValueProps {
  text: string;
  icon?: IconName;
  isPlaceholder?: boolean;
  hasError?: boolean;
}

/** Shows the value of a picker in the frame of a text input. */
export function PickerValue({ text, icon, isPlaceholder, hasError }: PickerValueProps) {
  return (
    <InputFrame hasError={hasError}>
      {icon && <Icon name={icon} />}
      <Text color={isPlaceholder ? 'secondaryText' : 'text'} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-down" size={18} />
    </InputFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, fontSize: 16 } });
