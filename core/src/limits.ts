const MINUTE = 60_000;

export const MAX_LINE_QTY = 10;
export const QTY_OUT_OF_RANGE = `Order from 1 to ${MAX_LINE_QTY} of each portion.`;
export const MAX_CART_LINES = 20;
export const MAX_OPEN_CASH_ORDERS = 5;
export const MAX_SAVED_ADDRESSES = 20;
export const MAX_PREP_MINUTES = 180;
export const ORDERS_PER_PAGE = 20;

export const PAYMENT_WINDOW_MS = 15 * MINUTE;
export const GUEST_DATA_LIFETIME_MS = 30 * 24 * 60 * MINUTE;

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE;
export const CODE_MAX_TRIES = 5;

export const FIX_INTERVAL_MS = 5_000;
export const FIX_STALE_AFTER_MS = MINUTE;
export const LIVE_REFETCH_MS = 30_000;
export const ETA_REPUBLISH_MS = 2 * MINUTE;

/** A device's position picks the nearest PIN code centre within this distance. */
export const COVERAGE_RADIUS_METRES = 5_000;
/** Wide, because rural PIN codes are large and some published centres are kilometres off. */
export const MAX_PIN_OFFSET_METRES = 30_000;
