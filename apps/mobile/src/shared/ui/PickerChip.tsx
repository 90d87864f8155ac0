import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { usePicker, type PickerRequest } from './picker';

export function PickerChip<Value extends string>({
  label,
  ...request
}: PickerRequest<Value> & { label?: string }): ReactNode {
  const chipLabel =
    label ??
    request.options.find((option) => option.value === request.value)?.label ??
    request.title;
  return (
    <Chip
      label={chipLabel}
      accessibilityLabel={`${request.title}: ${chipLabel}`}
      trailingIcon="chevron-down"
      onPress={usePicker(request)}
    />
  );
}
