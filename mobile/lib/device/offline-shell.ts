/** A phone app is already on the device; see the web twin. */
export function keepAppForOffline(): void {}
