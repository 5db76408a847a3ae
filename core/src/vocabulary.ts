export const ROLES = ['customer', 'kitchen', 'rider'] as const;
export type Role = (typeof ROLES)[number];

export const CATEGORIES = ['chicken', 'mutton'] as const;
export type Category = (typeof CATEGORIES)[number];

export const PORTIONS = ['half', 'full'] as const;
export type PortionName = (typeof PORTIONS)[number];

export const HEAT_LEVELS = ['mild', 'medium', 'hot'] as const;
export type Heat = (typeof HEAT_LEVELS)[number];

export const BONE_KINDS = ['bone-in', 'boneless'] as const;
export type Bone = (typeof BONE_KINDS)[number];

export const PAYMENT_METHODS = ['card', 'upi', 'netbanking', 'wallet', 'cod'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `failed` covers every order that ended with no money taken, a cancelled cash order included. */
export const PAYMENT_STATUSES = ['pending', 'paid', 'failed', 'refunded', 'cod_due', 'cod_collected'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const SIGN_IN_CHANNELS = ['phone', 'email'] as const;
export type SignInChannel = (typeof SIGN_IN_CHANNELS)[number];

export const MODES = ['demo', 'live'] as const;
export type Mode = (typeof MODES)[number];
