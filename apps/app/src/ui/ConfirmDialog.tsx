import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { FieldError } from './FieldError';
import { Text } from './Text';

type ConfirmDialogProps = Pick<DialogProps, 'open' | 'title' | 'onClose'> & {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog stays open until its owner closes it, so that it can show `busy` and `error`. */
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  error?: string;
};

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  danger = true,
  busy,
  error,
  ...dialog
}: ConfirmDialogProps) {
  const buttons = (
    <>
      <Button label={cancelLabel} onPress={dialog.onClose} />
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
    </>
  );

  return (
    <Dialog {...dialog} width={400} footer={buttons}>
      <Text tone="muted">{message}</Text>
      {!!error && <FieldError message={error} />}
    </Dialog>
  );
}
