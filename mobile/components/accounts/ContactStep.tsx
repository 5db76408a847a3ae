import { FIELDS, SIGN_IN_CHANNELS, type SignInChannel } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { StepHeading } from '@/components/ui/StepHeading';
import { requestCode, type AwaitedCode, type Contact } from '@/lib/accounts/sign-in';
import { errorText, isUnreachable, refusalOf } from '@/lib/api/errors';
import { serverNow } from '@/lib/api/clock';
import { useConfig } from '@/lib/config';
import { goBack } from '@/lib/navigation';
import { DemoStaff } from './DemoStaff';

const CHOICES = [
  { value: 'phone', label: 'Phone', icon: Smartphone },
  { value: 'email', label: 'E-mail', icon: Mail },
] as const;

const INPUTS = {
  phone: { label: 'Mobile number', icon: Smartphone, placeholder: '10 digits', inputMode: 'tel', autoComplete: 'tel' },
  email: {
    label: 'E-mail address',
    icon: Mail,
    placeholder: 'name@example.com',
    inputMode: 'email',
    autoComplete: 'email',
  },
} as const;

interface ContactStepProps {
  /** What was entered before coming back to this step. */
  initial?: Contact;
  hasStaffCode: boolean;
  onHasStaffCode: (has: boolean) => void;
  onNext: (awaited: AwaitedCode) => void;
}

export function ContactStep({ initial, hasStaffCode, onHasStaffCode, onNext }: ContactStepProps): ReactElement {
  const config = useConfig().data;
  const [preferred, setPreferred] = useState<SignInChannel>(initial?.channel ?? 'phone');
  const [typed, setTyped] = useState({ phone: '', email: '', ...(initial && { [initial.channel]: initial.value }) });
  const [problem, setProblem] = useState<string>();
  const request = useMutation({ mutationFn: requestCode, onSuccess: onNext });

  // A code from the owner needs no channel to have been set up.
  const offered: readonly SignInChannel[] = hasStaffCode ? SIGN_IN_CHANNELS : (config?.signInChannels ?? ['phone']);
  const channel = offered.includes(preferred) ? preferred : offered[0];
  const throttled = refusalOf(request.error, 'too_many_requests');

  function clearMessages(): void {
    setProblem(undefined);
    request.reset();
  }

  function submit(): void {
    if (!channel || request.isPending) return;
    const parsed = FIELDS[channel](typed[channel]);
    if (!parsed.ok) return setProblem(parsed.message);
    const contact = { channel, value: parsed.value };
    if (hasStaffCode) onNext({ contact });
    else request.mutate(contact);
  }

  function enterEarlierCode(): void {
    const resendAt = serverNow() + (throttled?.retryAfterSeconds ?? 0) * 1000;
    if (request.variables) onNext({ contact: request.variables, resendAt });
  }

  return (
    <>
      {hasStaffCode ? (
        <StepHeading title="Staff sign-in" detail="Use the one-time code that the kitchen's owner gave you." />
      ) : (
        <StepHeading
          title="Sign in or register"
          detail="Save your addresses and reorder in a tap. No password needed."
        />
      )}
      {offered.length > 1 && (
        <Segments
          label="Sign in with"
          options={CHOICES}
          value={preferred}
          onChange={(next) => {
            setPreferred(next);
            clearMessages();
          }}
        />
      )}
      {channel ? (
        <>
          <Field
            {...INPUTS[channel]}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={typed[channel]}
            error={problem}
            onChangeText={(text) => {
              setTyped({ ...typed, [channel]: text });
              clearMessages();
            }}
            onSubmitEditing={submit}
          />
          {request.isError && (
            <Banner
              tone="danger"
              message={errorText(request.error)}
              action={throttled && { label: 'I already have a code', onPress: enterEarlierCode }}
            />
          )}
          <Button
            label={hasStaffCode ? 'Enter code' : isUnreachable(request.error) ? 'Try again' : 'Send code'}
            busy={request.isPending}
            onPress={submit}
          />
        </>
      ) : (
        <Banner
          title="Accounts are not available yet"
          message="You can order as a guest and track your order just the same."
        />
      )}
      <Button label="Continue as guest" variant={channel ? 'secondary' : 'primary'} onPress={() => goBack('/')} />
      {config?.demo && <DemoStaff staff={config.demo.staff} />}
      {config?.mode === 'live' && (
        <View className="mt-auto">
          <Button
            label={hasStaffCode ? 'I am a customer' : 'I have a staff code'}
            variant="link"
            onPress={() => {
              onHasStaffCode(!hasStaffCode);
              clearMessages();
            }}
          />
        </View>
      )}
    </>
  );
}
