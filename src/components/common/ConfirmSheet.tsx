import type { ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';
import { Stack } from './Stack';
import { Typography } from './Typography';

interface ConfirmSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open; the caller closes it once the action has succeeded. */
  onConfirm: () => unknown;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Shown inside the sheet, which would cover a toast. */
  error?: string | null;
  /** Form fields between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  danger = false,
  loading,
  disabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      {message ? <Typography color="secondary">{message}</Typography> : null}
      {children}
      <Notice message={error} />
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          loading={loading}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={sheetProps.onClose}
        />
      </Stack>
    </BottomSheet>
  );
}
