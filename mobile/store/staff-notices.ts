import { createDeviceStore } from './device-store';

export interface StaffNotice {
  orderId: string;
  title: string;
  message: string;
  /** As given by whoever cancelled the order. */
  reason?: string | null;
}

/** What a cook or rider must not miss. Each stays until it is dismissed. */
export const useStaffNotices = createDeviceStore<{ notices: StaffNotice[] }>('staff-notices', { notices: [] });

const without = (notices: StaffNotice[], id: string): StaffNotice[] => notices.filter(({ orderId }) => orderId !== id);

// The store itself reports a failed write.
const carryOn = (): void => undefined;

/** Replaces any earlier notice about the same order. */
export function postNotice(notice: StaffNotice): void {
  useStaffNotices.save(({ notices }) => ({ notices: [...without(notices, notice.orderId), notice] })).catch(carryOn);
}

export function dismissNotice(orderId: string): void {
  useStaffNotices.save(({ notices }) => ({ notices: without(notices, orderId) })).catch(carryOn);
}
