import { formatRupees, type Coverage } from '@chicken-mutton/core';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';

const CITIES_NAMED = 12;

function cityList(cities: string[]): string {
  const others = cities.length - CITIES_NAMED;
  const names = others > 0 ? [...cities.slice(0, CITIES_NAMED), `${others} more`] : cities;
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

export function CoverageResult({ coverage }: { coverage: Coverage }): ReactElement {
  const { served, kitchenClosed, city, state, pincode, cities, deliveryFeePaise, minOrderPaise } = coverage;
  if (served) {
    const fee = deliveryFeePaise ? `Delivery ${formatRupees(deliveryFeePaise)}` : 'Free delivery';
    return (
      <Banner tone="success" title="We deliver here" message={`${city}, ${state} ${pincode}`}>
        <Text variant="label" weight="medium" color="muted">
          {minOrderPaise ? `${fee} · Minimum order ${formatRupees(minOrderPaise)}` : fee}
        </Text>
      </Banner>
    );
  }
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title="Not yet in your area"
      message={kitchenClosed ? 'The kitchen for this area is closed just now.' : undefined}
    >
      {cities.length > 0 && <Text>{`We deliver in parts of ${cityList(cities)}.`}</Text>}
    </Banner>
  );
}
