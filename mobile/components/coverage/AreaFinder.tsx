import { FIELDS } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { DeviceProblem, errorText } from '@/lib/api/errors';
import { useConfig } from '@/lib/config';
import { fetchCoverage } from '@/lib/coverage/api';
import { currentPosition, mayLocateWithoutTap } from '@/lib/device/position';
import type { Area } from '@/store/area';
import { CoverageResult } from './CoverageResult';

const HERE = Symbol('the device’s position');

async function lookUp(where: string | typeof HERE): Promise<Area> {
  if (where !== HERE) return fetchCoverage({ pincode: where });
  return { ...(await fetchCoverage(await currentPosition())), guessed: true };
}

interface AreaFinderProps {
  onChosen: (area: Area) => void;
  /** Called with each answer, before it is chosen. */
  onFound?: (area: Area) => void;
  /** Looks for the position without waiting for a tap. */
  eager?: boolean;
}

/** Finds the customer's area from their position or a PIN code, and says whether it is served. */
export function AreaFinder({ onChosen, onFound, eager = false }: AreaFinderProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const input = useRef<TextInput>(null);
  const begun = useRef(false);
  const samples = useConfig().data?.demo?.pincodes;
  const search = useMutation({ mutationFn: lookUp });
  const coverage = search.data;
  const locating = search.isPending && search.variables === HERE;
  const noPosition = search.error instanceof DeviceProblem;

  function find(where: string | typeof HERE): void {
    // Given with the call, so that it does not run for a search that a later one has replaced.
    search.mutate(where, {
      onSuccess(found) {
        // The keypad would cover the answer, and on iOS it has no key that closes it.
        if (Keyboard.isVisible()) Keyboard.dismiss();
        if (where === HERE) setTyped(found.pincode ?? '');
        onFound?.(found);
      },
    });
  }

  function change(text: string): void {
    begun.current = true;
    setTyped(text);
    setProblem(undefined);
    const pincode = FIELDS.pincode(text);
    if (pincode.ok) find(pincode.value);
    else search.reset();
  }

  function submit(): void {
    if (coverage) return choose(coverage);
    const pincode = FIELDS.pincode(typed);
    if (pincode.ok) find(pincode.value);
    else setProblem(pincode.message);
  }

  function choose(area: Area): void {
    if (area.browseKitchenId) onChosen(area);
  }

  function locate(): void {
    begun.current = true;
    setProblem(undefined);
    find(HERE);
  }

  // On the web the field is there before the code is, and may already hold what someone typed.
  useEffect(() => {
    const early = (input.current as { value?: string } | null)?.value;
    if (early) change(early);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once, when the page comes alive
  }, []);

  useEffect(() => {
    if (!eager) return;
    // A browser that cannot say what is allowed leaves it to the button.
    mayLocateWithoutTap().then(
      (may) => may && !begun.current && locate(),
      () => undefined,
    );
    // eslint-disable-next-line react-hooks/exhaustive-deps -- at most once, which `begun` sees to
  }, [eager]);

  return (
    <View className="gap-4">
      <Button label="Use my location" icon={LocateFixed} variant="tinted" busy={locating} onPress={locate} />
      {noPosition && <Banner tone="neutral" message={`${errorText(search.error)} Type your PIN code instead.`} />}
      <Field
        ref={input}
        label="PIN code"
        icon={MapPin}
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="postal-code"
        enterKeyHint="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        maxLength={20}
        value={typed}
        error={problem}
        onChangeText={change}
        onSubmitEditing={submit}
      />
      {coverage && <CoverageResult coverage={coverage} />}
      {search.isError && !noPosition && <Banner tone="danger" message={errorText(search.error)} />}
      {coverage ? (
        coverage.browseKitchenId && (
          <Button label={coverage.served ? 'See the menu' : 'Browse the menu'} icon={ArrowRight} onPress={submit} />
        )
      ) : (
        <Button
          label={search.isError && !noPosition && typed ? 'Try again' : 'Check PIN code'}
          busy={search.isPending && !locating}
          onPress={submit}
        />
      )}
      {samples && !coverage?.served && (
        <View>
          <Text variant="caption" color="muted">
            This is a demo. Try one of its kitchens:
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {samples.map(({ city, pincode }) => (
              <Chip key={pincode} label={city} onPress={() => change(pincode)} />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
