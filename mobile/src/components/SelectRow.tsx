import { useState, type ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface SelectRowProps<Value> {
  label: string;
  detail?: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to choose another. */
export function SelectRow<Value extends string | number | null>({
  label,
  detail,
  options,
  value,
  disabled,
  onChange,
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);

  function selectOption(option: SelectOption<Value>) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Row
        label={label}
        detail={detail}
        value={selected?.label}
        onPress={disabled ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <Row
              key={String(option.value)}
              role="radio"
              aria-checked={option === selected}
              label={option.label}
              leading={option.leading}
              trailing={option === selected ? <Icon name="checkmark" color="accent" /> : null}
              onPress={() => selectOption(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
