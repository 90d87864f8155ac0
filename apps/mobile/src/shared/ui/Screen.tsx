import type { ReactNode } from 'react';
import { useGoBack } from '../lib/useGoBack';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps extends Omit<ScreenFrameProps, 'header'> {
  title: string;
  headerAction?: ReactNode;
}

/** A screen with the standard header. Every screen but a tab has a back button. */
export function Screen({ title, headerAction, ...frameProps }: ScreenProps): ReactNode {
  const goBack = useGoBack();
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={title}
          action={headerAction}
          onBack={frameProps.isTab ? undefined : goBack}
        />
      }
      {...frameProps}
    />
  );
}
