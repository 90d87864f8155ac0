import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme';
import { FieldFrame, getInputClasses, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  isMonospace?: boolean;
  /** A control beside the input, such as its currency. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  className,
  isMonospace = false,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = usePalette();
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View className="flex-row items-center gap-2">
        <TextInput
          className={`w-0 grow text-body text-content ${getInputClasses(error)} ${isMonospace ? 'font-mono' : ''} ${inputProps.multiline ? 'h-28' : ''}`}
          aria-label={label}
          placeholderTextColor={colors['content-secondary']}
          cursorColor={colors.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}
