import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { Option } from './OptionRow';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      className="flex-row flex-wrap rounded-3xl bg-control"
      role="radiogroup"
      aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            className="grow p-1"
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}>
            <View
              className={`grow items-center justify-center rounded-[20px] px-1.5 ${isSelected ? 'bg-content' : 'bg-control'}`}>
              <AppText variant="label" tone={isSelected ? 'canvas' : 'content-secondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
