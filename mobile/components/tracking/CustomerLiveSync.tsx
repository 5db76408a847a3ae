export function CustomerLiveSync(): null {
  return null;
}
