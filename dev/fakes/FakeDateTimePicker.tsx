import { clamp, format, isValid, parse } from 'date-fns';
import { maxTime, minTime } from 'date-fns/constants';
import { useState, type CSSProperties } from 'react';
import type { DateTimePickerProps } from '../../src/adapters/dateTimePicker';
import { Button } from '../../src/components/common/Button';
import { Sheet } from '../../src/components/common/Sheet';
import { colors, fonts, radius, spacing } from '../../src/constants/theme';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const INPUT_STYLE: CSSProperties = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radius.control,
  outlineColor: colors.primary,
  background: colors.tint,
  color: colors.link,
  font: `20px ${fonts.semiBold}`,
};

export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { type, pattern } = INPUTS[mode];
  const [text, setText] = useState(format(value, pattern));
  const date = parse(text, pattern, value);

  function handleDone() {
    onConfirm(clamp(date, { start: minimumDate ?? minTime, end: maximumDate ?? maxTime }));
  }

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!isValid(date)} onPress={handleDone} />}
    >
      <input
        aria-label="Picker value"
        type={type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
