import { Button } from '@alcove/mobile/components/Button';
import { Sheet } from '@alcove/mobile/components/Sheet';
import type { DateTimePickerProps } from '@alcove/mobile/services/services';
import { colors, radii, spacing, typography } from '@alcove/mobile/theme';
import { useState } from 'react';

const INPUT_STYLE = {
  ...typography.title,
  margin: spacing.md,
  padding: spacing.md,
  border: 0,
  borderRadius: radii.md,
  color: colors.text,
  background: colors.raised,
  colorScheme: 'dark',
};

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const [draft, setDraft] = useState(value);

  function acceptDraft() {
    onClose();
    if (draft && draft !== value) onChange(draft);
  }

  return (
    <Sheet title={label} onClose={acceptDraft}>
      <input
        type={mode}
        aria-label={label}
        value={draft}
        onChange={(event) => setDraft(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label="Done" onPress={acceptDraft} style={{ marginHorizontal: spacing.md }} />
    </Sheet>
  );
}
