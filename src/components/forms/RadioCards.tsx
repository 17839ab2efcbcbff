import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import type { Option } from '../common/option';
import { Touchable } from '../common/Touchable';

interface RadioCardsProps<Value> {
  options: (Option<Value> & { description: string; icon: IconName })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few options that each need an explanation. */
export function RadioCards<Value>({ options, value, onChange }: RadioCardsProps<Value>) {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <ListRow
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'link' : 'secondaryText'}
                  size={24}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.paleTint },
});
