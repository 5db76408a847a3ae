import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StartingScreen } from '@/components/shell/StartingScreen';
import { HeroScreen } from '@/components/ui/HeroScreen';
import type { AwaitedCode, Contact } from '@/lib/accounts/sign-in';
import { goBack, HOME_OF } from '@/lib/navigation';
import { useSession } from '@/store/session';
import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';
import { NameStep } from './NameStep';

type Step =
  | { at: 'contact'; contact?: Contact }
  | ({ at: 'code' } & AwaitedCode)
  | { at: 'name'; contact: Contact; code: string };

function SignInSteps(): ReactElement {
  // Only someone who arrives signed in is sent on. Signing in here clears the history itself.
  const [alreadyIn] = useState(useSession().user);
  const [step, setStep] = useState<Step>({ at: 'contact' });
  const [name, setName] = useState('');
  const [hasStaffCode, setHasStaffCode] = useState(false);
  if (alreadyIn) return <Redirect href={HOME_OF[alreadyIn.role]} />;

  const startOver = (): void => setStep({ at: 'contact', contact: step.contact });
  const awaitCode = (awaited: AwaitedCode): void => setStep({ at: 'code', ...awaited });

  return (
    <HeroScreen title="Welcome" pageTitle="Sign in" onBack={step.at === 'contact' ? () => goBack('/') : startOver}>
      {step.at === 'contact' && (
        <ContactStep
          initial={step.contact}
          hasStaffCode={hasStaffCode}
          onHasStaffCode={setHasStaffCode}
          onNext={awaitCode}
        />
      )}
      {step.at === 'code' && (
        <CodeStep
          awaited={step}
          onResent={awaitCode}
          onNameNeeded={(code) => setStep({ at: 'name', contact: step.contact, code })}
        />
      )}
      {step.at === 'name' && (
        <NameStep contact={step.contact} code={step.code} name={name} onChangeName={setName} onNewCode={startOver} />
      )}
    </HeroScreen>
  );
}

export function SignInScreen(): ReactElement {
  return useSession().status === 'loading' ? <StartingScreen /> : <SignInSteps />;
}
