import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

export function getInputClasses(error: string | undefined): string {
  return `min-h-[52px] rounded-xl border bg-canvas px-3.5 py-3 ${error ? 'border-danger' : 'border-border'}`;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  className = '',
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <View className={`gap-1 ${className}`}>
      <AppText variant="caption">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}
