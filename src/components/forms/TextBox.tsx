import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, spacing } from '../../constants/theme';
import { Icon, type IconName } from '../common/Icon';
import { InputFrame } from './InputFrame';

export interface TextBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextBox({
  icon,
  trailing,
  hasError,
  frameStyle,
  style,
  ...inputProps
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame
      isFocused={isFocused}
      hasError={hasError}
      style={[Boolean(trailing) && styles.frameWithTrailing, frameStyle]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={2}
        // A multiline input then grows, and iOS scrolls the form to keep the caret above the keyboard.
        scrollEnabled={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frameWithTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
