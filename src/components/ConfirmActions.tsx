import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import { FieldError } from './FieldError';

export type ConfirmActionsProps = {
  errorMessage?: string;
  cancelLabel?: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
};

/** The buttons that cancel or confirm a destructive action. */
export function ConfirmActions({
  errorMessage,
  cancelLabel = 'Cancel',
  confirmLabel,
  onCancel,
  onConfirm,
}: ConfirmActionsProps) {
  return (
    <>
      <FieldError message={errorMessage} />
      <ButtonRow>
        <ActionButton label={cancelLabel} variant="secondary" onPress={onCancel} />
        <ActionButton label={confirmLabel} variant="danger" onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
