import { type Address, type CheckedAddressInput, distanceMetres, MAX_PIN_OFFSET_METRES } from '@chicken-mutton/core';
import { invalidInput } from '../api-error';
import type { Area } from '../coverage/areas';

export type AddressDetails = Omit<Address, 'id' | 'userId' | 'isDefault'>;

/** Fills in what the PIN code tells: the city, the state and, when no map pin was set, the position. */
export function completeAddress(input: CheckedAddressInput, area: Area | undefined): AddressDetails {
  const city = area?.city ?? input.city;
  const state = area?.state ?? input.state;
  if (!city) throw invalidInput('city', 'We do not know this PIN code. Enter the city.');
  if (!state) throw invalidInput('state', 'We do not know this PIN code. Enter the state.');

  const { lat, lng } = input;
  const pin = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
  const offset = pin && area ? distanceMetres(pin, area.centre) : 0;
  if (area && offset > MAX_PIN_OFFSET_METRES) {
    throw invalidInput('lat', `The map pin is far from PIN code ${area.pincode}. Move the pin or check the PIN code.`);
  }
  return {
    label: input.label ?? 'Home',
    line1: input.line1,
    line2: input.line2 ?? null,
    landmark: input.landmark ?? null,
    pincode: input.pincode,
    city,
    state,
    ...(pin ?? area?.centre ?? { lat: null, lng: null }),
    // Also when the centre is sent back as it was given.
    approximate: area !== undefined && offset === 0,
  };
}
