import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { FieldFrame, getInputClasses, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { usePicker, type PickerRequest } from './picker';
import { Touchable } from './Touchable';

type SelectFieldProps<Value> = FieldFrameProps & Omit<PickerRequest<Value>, 'title'>;

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>): ReactNode {
  const { label, error } = frameProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        className={`flex-row items-center gap-2 ${getInputClasses(error)}`}
        aria-label={label}
        aria-valuetext={selectedLabel}
        onPress={usePicker({ title: label, options, value, onChange })}>
        <AppText className="flex-1">{selectedLabel}</AppText>
        <Icon name="chevron-down" tone="content-secondary" size={18} />
      </Touchable>
    </FieldFrame>
  );
}
