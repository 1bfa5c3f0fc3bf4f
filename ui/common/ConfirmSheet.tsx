import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  isBusy,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" isDisabled={isBusy} onPress={onClose} />
    </Sheet>
  );
}
