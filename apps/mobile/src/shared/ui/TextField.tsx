import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../theme';
import { FieldFrame, getInputClasses, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  isMonospace?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  className,
  isMonospace = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = usePalette();
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <TextInput
        className={`text-body text-content ${getInputClasses(error)} ${isMonospace ? 'font-mono' : ''} ${inputProps.multiline ? 'h-28' : ''}`}
        aria-label={label}
        placeholderTextColor={colors['content-secondary']}
        cursorColor={colors.accent}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
      />
    </FieldFrame>
  );
}
