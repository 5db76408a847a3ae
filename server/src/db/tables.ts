import type { Bone, Category, Heat, OrderStatus, PaymentMethod, PaymentStatus, Role } from '@chicken-mutton/core';
import type { Kysely } from 'kysely';

// SQLite and PostgreSQL share these types: moments are epoch milliseconds, flags are 0 or 1, and JSON is text.
type Moment = number;
type Json = string;
export type Flag = 0 | 1;

export interface UserRow {
  id: string;
  authSubject: string;
  role: Role;
  name: string;
  phone: string | null;
  email: string | null;
  kitchenId: string | null;
  createdAt: Moment;
  /** A customer's row goes at once. Removed staff keep theirs, marked here, so that reports can still name them. */
  deletionRequestedAt: Moment | null;
}

export interface SignInCodeRow {
  subjectHash: string;
  codeHash: string | null;
  expiresAt: Moment;
  tries: number;
  resendAt: Moment;
  /** Codes sent since this phone or e-mail last signed in. */
  unusedCount: number;
}

export interface AddressRow {
  id: string;
  userId: string;
  label: string;
  line1: string;
  line2: string | null;
  landmark: string | null;
  pincode: string;
  city: string;
  state: string;
  lat: number | null;
  lng: number | null;
  approximate: Flag;
  isDefault: Flag;
}

export interface KitchenRow {
  id: string;
  name: string;
  nameKey: string;
  lat: number;
  lng: number;
  open: Flag;
  /** OpeningSpell[] */
  hours: Json;
  address: string | null;
  phone: string | null;
  fssai: string | null;
  gstin: string | null;
  /** Raised with every change to the kitchen or its dishes. Each process keeps a menu until this moves. */
  menuVersion: number;
}

export interface ServiceAreaRow {
  id: string;
  city: string;
  state: string;
  kitchenId: string;
  active: Flag;
  minOrderPaise: number;
  deliveryFeePaise: number;
}

export interface DishRow {
  id: string;
  kitchenId: string;
  category: Category;
  name: string;
  nameKey: string;
  position: number;
  description: string;
  /** Names in `photos`. */
  largePhoto: string | null;
  thumbnailPhoto: string | null;
  blurhash: string | null;
  photoCredit: string | null;
  groupName: string | null;
  heat: Heat | null;
  bone: Bone | null;
  /** string[] */
  allergens: Json | null;
  preparation: string | null;
  /** Portion[] */
  portions: Json;
  available: Flag;
  retired: Flag;
}

export interface OrderRow {
  /** A UUIDv7, so ids sort by the time of placing. */
  id: string;
  kitchenId: string;
  /** The Indian day, "2027-04-01". */
  day: string;
  number: number;
  version: number;
  status: OrderStatus;
  userId: string | null;
  byGuest: Flag;
  customerName: string | null;
  contactPhone: string | null;
  /** AddressSnapshot */
  address: Json | null;
  note: string | null;
  tripMetres: number;
  riderId: string | null;
  /** CartLine[] */
  lines: Json;
  subtotalPaise: number;
  deliveryFeePaise: number;
  taxPaise: number;
  totalPaise: number;
  paymentMethod: PaymentMethod;
  paymentStatus: PaymentStatus;
  payBy: Moment | null;
  refundedAt: Moment | null;
  prepMinutes: number | null;
  etaAt: Moment | null;
  /** Why it was rejected or cancelled. */
  reason: string | null;
  idempotencyHash: string | null;
  requestHash: string | null;
  /** Whose allowance of open cash orders this uses, until it ends. */
  openCashHash: string | null;
  /** Null while unpaid: staff cannot see the order. */
  sentToKitchenAt: Moment | null;
  endedAt: Moment | null;
  /** Personal fields are blanked once this has passed and the order has ended. */
  blankAt: Moment | null;
  createdAt: Moment;
  updatedAt: Moment;
}

export interface StatusEventRow {
  orderId: string;
  /** The order's version after this event. */
  version: number;
  status: OrderStatus;
  at: Moment;
  actorId: string | null;
}

/** Lives from pick-up until the order ends. The position is null until the first fix. */
export interface RiderLocationRow {
  orderId: string;
  riderId: string;
  pickedUpAt: Moment;
  tripMetres: number;
  doorLat: number;
  doorLng: number;
  publishedEtaAt: Moment;
  lat: number | null;
  lng: number | null;
  heading: number | null;
  at: Moment | null;
}

export interface PaymentAttemptRow {
  id: string;
  orderId: string;
  providerOrderId: string;
  providerPaymentId: string | null;
  checkoutUrl: string | null;
  amountPaise: number;
  status: 'created' | 'captured' | 'failed';
  failureReason: string | null;
  /** Set while the provider has given no outcome: when to ask it next. */
  checkDueAt: Moment | null;
  /** Set while a refund is owed: when to ask the gateway next. */
  refundDueAt: Moment | null;
  refundTries: number;
  refundedAt: Moment | null;
  createdAt: Moment;
}

export interface Tables {
  storedSettings: { name: string; value: string };
  users: UserRow;
  sessions: { tokenHash: string; userId: string; createdAt: Moment };
  signInCodes: SignInCodeRow;
  addresses: AddressRow;
  kitchens: KitchenRow;
  serviceAreas: ServiceAreaRow;
  pincodes: { pincode: string; areaId: string; lat: number; lng: number };
  dishes: DishRow;
  photos: { name: string; bytes: Buffer };
  orders: OrderRow;
  orderCounters: { kitchenId: string; day: string; lastNumber: number };
  guestTokens: { tokenHash: string; orderId: string };
  statusEvents: StatusEventRow;
  riderLocations: RiderLocationRow;
  paymentAttempts: PaymentAttemptRow;
  /** Announcements that a command left for a running server to send. */
  notices: { id: string; announcement: Json };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
