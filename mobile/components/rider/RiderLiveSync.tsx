export function RiderLiveSync(): null {
  return null;
}
