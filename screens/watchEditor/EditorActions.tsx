import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { ActionBar } from '@components/ui/ActionBar';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { ErrorText } from '@components/ui/ErrorText';
import { useWatchArea } from '@hooks/useWatchArea';

import { useAreaActions } from './useAreaActions';
import type { AreaForm } from './useAreaForm';

export function EditorActions({ form }: { form: AreaForm }) {
  const area = useWatchArea();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { storageError, saveArea, deleteArea, discardChanges, cancelDiscard } =
    useAreaActions(isDirty);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <ActionBar
        actions={[
          area && {
            label: 'Delete',
            variant: 'danger',
            onPress: () => setIsConfirmingDelete(true),
          },
          {
            label: 'Save',
            variant: 'primary',
            isDisabled: isSubmitting,
            onPress: form.handleSubmit(saveArea),
          },
        ]}
      >
        {storageError !== null && <ErrorText message={storageError} />}
      </ActionBar>
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this watch area?"
          message="Background checks stop until you make a new one."
          confirmLabel="Delete"
          onConfirm={deleteArea}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardChanges && (
        <ConfirmDialog
          title="Discard your changes?"
          message="They haven’t been saved."
          confirmLabel="Discard"
          onConfirm={discardChanges}
          onDismiss={cancelDiscard}
        />
      )}
    </>
  );
}
