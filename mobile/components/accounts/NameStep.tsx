import { FIELDS } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { StepHeading } from '@/components/ui/StepHeading';
import { answerCode, type Contact } from '@/lib/accounts/sign-in';
import { errorText, isUnreachable, refusalOf } from '@/lib/api/errors';

interface NameStepProps {
  contact: Contact;
  code: string;
  /** Held by the screen, so that it outlasts a code that expires. */
  name: string;
  onChangeName: (name: string) => void;
  onNewCode: () => void;
}

export function NameStep({ contact, code, name, onChangeName, onNewCode }: NameStepProps): ReactElement {
  const [problem, setProblem] = useState<string>();
  const register = useMutation({ mutationFn: (tidyName: string) => answerCode(contact, code, tidyName) });
  const codeIsDead = refusalOf(register.error, 'code_expired') ?? refusalOf(register.error, 'wrong_code');

  function submit(): void {
    const parsed = FIELDS.name(name);
    if (!parsed.ok) setProblem(parsed.message);
    else if (!register.isPending) register.mutate(parsed.value);
  }

  return (
    <>
      <StepHeading title="What should we call you?" detail="The kitchen and your rider see this name on your orders." />
      <Field
        label="Your name"
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        value={name}
        error={problem}
        onChangeText={(text) => {
          onChangeName(text);
          setProblem(undefined);
        }}
        onSubmitEditing={submit}
      />
      {register.isError && <Banner tone="danger" message={errorText(register.error)} />}
      {codeIsDead ? (
        <Button label="Get a new code" onPress={onNewCode} />
      ) : (
        <Button
          label={isUnreachable(register.error) ? 'Try again' : 'Create account'}
          busy={register.isPending}
          onPress={submit}
        />
      )}
    </>
  );
}
