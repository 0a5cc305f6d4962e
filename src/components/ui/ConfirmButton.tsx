import { useState } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmButtonProps {
  label: string;
  question: string;
  consequence: string;
  onConfirm(): void;
}

/** A button that deletes something, after asking. */
export function ConfirmButton({ label, question, consequence, onConfirm }: ConfirmButtonProps) {
  const [isAsking, setIsAsking] = useState(false);

  function confirm() {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button
        kind="destructive"
        icon="trash-outline"
        label={label}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={question}
          message={consequence}
          confirm={{ label: 'Delete', onPress: confirm }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
