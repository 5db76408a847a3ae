import { type Kysely, sql } from 'kysely';
import { isPostgres } from '../engine';

// Names are quoted so that PostgreSQL keeps their case and rows need no renaming.
const tables = (bytes: string): string[] => [
  `create table "storedSettings" ("name" text primary key, "value" text not null)`,

  `create table "kitchens" (
    "id" text primary key, "name" text not null, "nameKey" text not null unique,
    "lat" double precision not null, "lng" double precision not null,
    "open" smallint not null, "hours" text not null,
    "address" text, "phone" text, "fssai" text, "gstin" text, "menuVersion" integer not null)`,
  `create table "serviceAreas" (
    "id" text primary key, "city" text not null, "state" text not null,
    "kitchenId" text not null references "kitchens", "active" smallint not null,
    "minOrderPaise" integer not null, "deliveryFeePaise" integer not null)`,
  `create table "pincodes" (
    "pincode" text primary key, "areaId" text not null references "serviceAreas" on delete cascade,
    "lat" double precision not null, "lng" double precision not null)`,
  `create index "pincodesByPosition" on "pincodes" ("lat", "lng")`,
  `create index "pincodesByArea" on "pincodes" ("areaId")`,
  `create table "photos" ("name" text primary key, "bytes" ${bytes} not null)`,
  `create table "dishes" (
    "id" text primary key, "kitchenId" text not null references "kitchens",
    "category" text not null, "name" text not null, "nameKey" text not null, "position" integer not null,
    "description" text not null, "largePhoto" text, "thumbnailPhoto" text, "blurhash" text, "photoCredit" text,
    "groupName" text, "heat" text, "bone" text, "allergens" text, "preparation" text, "portions" text not null,
    "available" smallint not null, "retired" smallint not null,
    unique ("kitchenId", "category", "nameKey"))`,

  `create table "users" (
    "id" text primary key, "authSubject" text not null unique, "role" text not null, "name" text not null,
    "phone" text, "email" text, "kitchenId" text references "kitchens",
    "createdAt" bigint not null, "deletionRequestedAt" bigint)`,
  `create index "staffByKitchen" on "users" ("kitchenId") where "kitchenId" is not null`,
  `create table "sessions" (
    "tokenHash" text primary key, "userId" text not null references "users" on delete cascade,
    "createdAt" bigint not null)`,
  `create index "sessionsByUser" on "sessions" ("userId")`,
  `create table "signInCodes" (
    "subjectHash" text primary key, "codeHash" text, "expiresAt" bigint not null, "tries" integer not null,
    "resendAt" bigint not null, "unusedCount" integer not null)`,
  `create index "signInCodesByExpiry" on "signInCodes" ("expiresAt")`,
  `create table "addresses" (
    "id" text primary key, "userId" text not null references "users" on delete cascade,
    "label" text not null, "line1" text not null, "line2" text, "landmark" text,
    "pincode" text not null, "city" text not null, "state" text not null,
    "lat" double precision, "lng" double precision, "isDefault" smallint not null)`,
  `create index "addressesByUser" on "addresses" ("userId")`,

  `create table "orders" (
    "id" text primary key, "kitchenId" text not null references "kitchens",
    "day" text not null, "number" integer not null, "version" integer not null, "status" text not null,
    "userId" text, "byGuest" smallint not null, "customerName" text, "contactPhone" text, "address" text, "note" text,
    "tripMetres" integer not null, "riderId" text, "lines" text not null,
    "subtotalPaise" integer not null, "deliveryFeePaise" integer not null, "taxPaise" integer not null,
    "totalPaise" integer not null, "paymentMethod" text not null, "paymentStatus" text not null,
    "payBy" bigint, "refundedAt" bigint, "prepMinutes" integer, "etaAt" bigint, "reason" text,
    "idempotencyHash" text unique, "requestHash" text, "openCashHash" text,
    "sentToKitchenAt" bigint, "endedAt" bigint, "blankAt" bigint,
    "createdAt" bigint not null, "updatedAt" bigint not null,
    check ("totalPaise" = "subtotalPaise" + "deliveryFeePaise" + "taxPaise"))`,
  `create unique index "ordersByDay" on "orders" ("day", "kitchenId", "number")`,
  `create index "ordersByUser" on "orders" ("userId", "id") where "userId" is not null`,
  `create index "ordersByRider" on "orders" ("riderId", "endedAt") where "riderId" is not null`,
  `create index "openOrders" on "orders" ("kitchenId", "status") where "endedAt" is null`,
  `create index "openCashOrders" on "orders" ("openCashHash") where "openCashHash" is not null`,
  `create index "unpaidOrders" on "orders" ("payBy") where "payBy" is not null`,
  `create index "ordersToBlank" on "orders" ("blankAt") where "blankAt" is not null`,
  `create table "orderCounters" (
    "kitchenId" text not null references "kitchens", "day" text not null, "lastNumber" integer not null,
    primary key ("kitchenId", "day"))`,
  `create table "guestTokens" ("tokenHash" text primary key, "orderId" text not null references "orders")`,
  `create index "guestTokensByOrder" on "guestTokens" ("orderId")`,
  `create table "statusEvents" (
    "orderId" text not null references "orders", "version" integer not null, "status" text not null,
    "at" bigint not null, "actorId" text,
    primary key ("orderId", "version"))`,
  `create table "riderLocations" (
    "orderId" text primary key references "orders", "riderId" text not null,
    "pickedUpAt" bigint not null, "tripMetres" integer not null,
    "doorLat" double precision not null, "doorLng" double precision not null, "publishedEtaAt" bigint not null,
    "lat" double precision, "lng" double precision, "heading" double precision, "at" bigint)`,
  `create table "paymentAttempts" (
    "id" text primary key, "orderId" text not null unique references "orders",
    "providerOrderId" text not null unique, "providerPaymentId" text, "checkoutUrl" text,
    "amountPaise" integer not null, "status" text not null, "failureReason" text,
    "refundDueAt" bigint, "refundTries" integer not null, "refundedAt" bigint, "createdAt" bigint not null)`,
  `create index "refundsOwed" on "paymentAttempts" ("refundDueAt") where "refundDueAt" is not null`,

  `create table "notices" ("id" text primary key, "announcement" text not null)`,
];

/** The shape that Socket.IO's PostgreSQL adapter asks for. */
const SOCKET_ATTACHMENTS = `create table socket_io_attachments (
  id bigserial unique, created_at timestamptz default now(), payload bytea)`;

export async function up(db: Kysely<unknown>): Promise<void> {
  const statements = isPostgres(db) ? [...tables('bytea'), SOCKET_ATTACHMENTS] : tables('blob');
  for (const statement of statements) await sql.raw(statement).execute(db);
}
