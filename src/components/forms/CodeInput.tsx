import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { InputFrame } from './InputFrame';

export const CODE_LENGTH = 6;

interface CodeInputProps extends TextInputProps {
  value: string;
  hasError: boolean;
}

/** Shows a code as one box per character. A single input lies on top, so autofill and paste work. */
export function CodeInput({ value, hasError, ...inputProps }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputFrame
            key={index}
            isFocused={isFocused && index === value.length}
            hasError={hasError}
            style={styles.box}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </InputFrame>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        autoCorrect={false}
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 62, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
