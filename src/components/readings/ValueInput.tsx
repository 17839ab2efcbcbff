import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import { Text } from '../common/Text';
import { TextBox, type TextBoxProps } from '../forms/TextBox';
import type { ReadingFormValues } from './readingForm';

interface ValueInputProps extends TextBoxProps {
  control: Control<ReadingFormValues>;
  name: 'glucose_mgdl' | 'systolic' | 'diastolic' | 'pulse';
  unit: string;
}

/** A large numeric input between its label and its unit. */
export function ValueInput({ control, name, unit, onChangeText, ...inputProps }: ValueInputProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const label = t(`readings.fields.${name}`);

  function handleChangeText(text: string) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <View style={styles.column}>
      <Text variant="label" isCentered>
        {label}
      </Text>
      <View>
        {/* Sizes the input for three digits at any text size, and so decides when columns wrap. */}
        <Text aria-hidden variant="value" style={styles.spacer}>
          000
        </Text>
        <TextBox
          ref={ref}
          aria-label={label}
          accessibilityHint={unit}
          value={value}
          onChangeText={handleChangeText}
          hasError={fieldState.invalid}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
          frameStyle={[StyleSheet.absoluteFill, styles.frame]}
          {...inputProps}
        />
      </View>
      <Text variant="caption" color="secondaryText" isCentered>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, minWidth: '30%', gap: spacing.xs },
  spacer: { opacity: 0, paddingVertical: spacing.lg },
  frame: { paddingHorizontal: 0 },
  input: {
    fontFamily: typography.value.fontFamily,
    fontSize: typography.value.fontSize,
    textAlign: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
