import { FIELDS } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Field } from '@/components/ui/Field';
import { errorText } from '@/lib/api/errors';
import { changeName } from '@/lib/profile/api';

interface NameDialogProps {
  visible: boolean;
  name: string;
  onClose: () => void;
}

/** Stays mounted while closed, so that a stray tap outside it does not lose what was typed. */
export function NameDialog({ visible, name, onClose }: NameDialogProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const save = useMutation({
    mutationFn: changeName,
    onSuccess() {
      setTyped(undefined);
      onClose();
    },
  });

  function submit(): void {
    const parsed = FIELDS.name(typed ?? name);
    if (!parsed.ok) setProblem(parsed.message);
    else if (!save.isPending) save.mutate(parsed.value);
  }

  return (
    <ConfirmDialog
      visible={visible}
      title="Edit name"
      confirmLabel="Save"
      busy={save.isPending}
      error={save.error ? errorText(save.error) : undefined}
      onConfirm={submit}
      onClose={onClose}
    >
      <Field
        label="Your name"
        icon={UserRound}
        hint="The kitchen and your rider see it on new orders."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        value={typed ?? name}
        error={problem}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  );
}
