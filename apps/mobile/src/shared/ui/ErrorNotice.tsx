import type { ReactNode } from 'react';
import { getErrorMessage } from '../i18n';
import { Notice } from './Notice';

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger" message={getErrorMessage(error)} />;
}
