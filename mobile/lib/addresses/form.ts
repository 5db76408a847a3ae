import { FIELDS, type Address, type AddressInput, type AddressSnapshot, type Point } from '@chicken-mutton/core';

export interface AddressValues {
  label: string;
  line1: string;
  line2: string;
  landmark: string;
  pincode: string;
  city: string;
  state: string;
  pin: Point | null;
}

export function blankAddress(pincode: string | null | undefined): AddressValues {
  return { label: 'Home', line1: '', line2: '', landmark: '', pincode: pincode ?? '', city: '', state: '', pin: null };
}

export function valuesOfAddress({
  label,
  line1,
  line2,
  landmark,
  pincode,
  city,
  state,
  lat,
  lng,
  approximate,
}: Address): AddressValues {
  const pin = approximate || lat === null || lng === null ? null : { lat, lng };
  return { label, line1, line2: line2 ?? '', landmark: landmark ?? '', pincode, city, state, pin };
}

/** The server tidies the text by the same rules that the form checked it with. */
export function addressInputOf({
  label,
  line1,
  line2,
  landmark,
  pincode,
  city,
  state,
  pin,
}: AddressValues): AddressInput {
  return { label, line1, line2, landmark, pincode, city, state, ...pin };
}

/** The six digits, once what was typed is a whole PIN code. */
export function pincodeIn(typed: string): string | null {
  const parsed = FIELDS.pincode(typed);
  return parsed.ok ? parsed.value : null;
}

/** The form's name for a field that the server refused, such as "address.lat". */
export function formFieldOf(serverField: string): string {
  return serverField.replace(/^address\./, '').replace(/^(lat|lng)$/, 'pin');
}

export function addressText({ line1, line2, landmark, city, pincode }: Address | AddressSnapshot): string {
  return [line1, line2, landmark, `${city} ${pincode}`].filter(Boolean).join(', ');
}
