export function KitchenLiveSync(): null {
  return null;
}
