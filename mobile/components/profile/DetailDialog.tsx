import { FIELDS } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Field } from '@/components/ui/Field';
import { errorText } from '@/lib/api/errors';
import { changeProfile } from '@/lib/profile/api';

const INPUTS = {
  name: {
    label: 'Your name',
    icon: UserRound,
    hint: 'The kitchen and your rider see it on new orders.',
    autoComplete: 'name',
    autoCapitalize: 'words',
  },
  phone: {
    label: 'Mobile number',
    icon: Smartphone,
    hint: 'For the rider to call you. You still sign in by e-mail.',
    autoComplete: 'tel',
    inputMode: 'tel',
  },
} as const;

interface DetailDialogProps {
  detail: keyof typeof INPUTS;
  visible: boolean;
  saved: string;
  onClose: () => void;
}

/** Stays mounted while closed, so that a stray tap outside it does not lose what was typed. */
export function DetailDialog({ detail, visible, saved, onClose }: DetailDialogProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const save = useMutation({
    mutationFn: changeProfile,
    onSuccess() {
      setTyped(undefined);
      onClose();
    },
  });

  function submit(): void {
    const parsed = FIELDS[detail](typed ?? saved);
    if (!parsed.ok) setProblem(parsed.message);
    else if (!save.isPending) save.mutate({ [detail]: parsed.value });
  }

  return (
    <ConfirmDialog
      visible={visible}
      title={`Edit ${detail}`}
      confirmLabel="Save"
      busy={save.isPending}
      error={save.error ? errorText(save.error) : undefined}
      onConfirm={submit}
      onClose={onClose}
    >
      <Field
        {...INPUTS[detail]}
        autoFocus
        enterKeyHint="done"
        value={typed ?? saved}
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
