import type { SignInChannel } from '@chicken-mutton/core';

/** A phone number or e-mail address, already normalised by its field rule. */
export interface Contact {
  channel: SignInChannel;
  address: string;
}

/** The request schemas let exactly one of the two through. */
export function contactOf({ phone, email = '' }: { phone?: string; email?: string }): Contact {
  return phone ? { channel: 'phone', address: phone } : { channel: 'email', address: email };
}

export function authSubjectOf({ channel, address }: Contact): string {
  return `${channel}:${address}`;
}
