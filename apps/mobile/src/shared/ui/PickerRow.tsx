import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { openPicker, type PickerRequest } from './picker';

export function PickerRow<Value extends string>({
  icon,
  ...request
}: PickerRequest<Value> & { icon: IconName }): ReactNode {
  const selectedOption = request.options.find((option) => option.value === request.value);
  return (
    <MenuRow
      icon={icon}
      label={request.title}
      description={selectedOption?.label}
      onPress={() => openPicker(request)}
    />
  );
}
