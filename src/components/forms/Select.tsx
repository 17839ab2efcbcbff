import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Button } from '../common/Button';
import type { Option } from '../common/option';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

interface SelectProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The visible control. */
  children: ReactNode;
}

function renderItems(options: Option<string>[]) {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** The iOS picker is an inline wheel, so it opens in a sheet. */
function WheelSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState<Value>();

  function confirmValue(confirmedValue: Value) {
    setDraftValue(undefined);
    onChange(confirmedValue);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        onPress={() => setDraftValue(value)}
      >
        {children}
      </Touchable>
      {draftValue !== undefined && (
        <Sheet
          title={label}
          onClose={() => setDraftValue(undefined)}
          footer={<Button label={t('common.done')} onPress={() => confirmValue(draftValue)} />}
        >
          <Picker
            selectedValue={draftValue}
            onValueChange={(newValue) => setDraftValue(newValue)}
            itemStyle={styles.wheelItem}
          >
            {renderItems(options)}
          </Picker>
        </Sheet>
      )}
    </>
  );
}

/** Android's picker opens its own dialog but cannot be styled, so it lies invisibly on top. */
function DialogSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: SelectProps<Value>) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        // The Android picker drops aria-label.
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(newValue) => onChange(newValue)}
        style={styles.overlay}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/** Opens the platform's picker when `children` is pressed. */
export const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;

const styles = StyleSheet.create({
  wheelItem: { color: colors.text },
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
