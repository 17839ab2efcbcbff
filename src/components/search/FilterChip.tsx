import { useState } from 'react';
import { Chip } from '../common/Chip';
import type { Option } from '../common/option';
import { OptionSheet } from '../common/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the option that removes the filter. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? anyLabel;

  return (
    <>
      <Chip
        role="button"
        label={label}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
