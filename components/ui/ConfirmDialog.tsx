import { AppText } from './AppText';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called for either answer. */
  onDismiss(): void;
};

export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onDismiss }: Props) {
  function handleConfirm() {
    onDismiss();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onDismiss },
        { label: confirmLabel, variant: 'danger', onPress: handleConfirm },
      ]}
    >
      <AppText tone="muted">{message}</AppText>
    </Dialog>
  );
}
