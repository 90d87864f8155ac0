import { useState, type ReactNode } from 'react';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';

/** Render `dialog` in the component, and call `openDialog` before a destructive action. */
export function useConfirmDialog(): {
  dialog: ReactNode;
  openDialog(confirmation: Confirmation): void;
} {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return {
    dialog: confirmation && (
      <ConfirmDialog {...confirmation} onClose={() => setConfirmation(null)} />
    ),
    openDialog: setConfirmation,
  };
}
