import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OptionRow, type PickerRequest } from '~/shared/ui';

export function OptionCards({
  title,
  options,
  value: selectedValue,
  onChange,
}: PickerRequest<string>): ReactNode {
  return (
    <View className="gap-3" role="radiogroup" aria-label={title}>
      {options.map(({ value, label, description }) => (
        <OptionRow
          key={value}
          className={`rounded-2xl p-4 ${value === selectedValue ? 'bg-accent-muted' : 'bg-card'}`}
          label={label}
          description={description}
          isChecked={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
