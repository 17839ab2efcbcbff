import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import type { Option } from './option';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of options that closes when one is chosen. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  function handleSelect(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => handleSelect(option)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Text variant="item" color={isSelected ? 'link' : 'text'} style={styles.label}>
                {option.label}
              </Text>
              {isSelected && <Icon name="checkmark-circle" size={22} color="link" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.tint },
  label: { flex: 1, fontFamily: fonts.medium },
});
