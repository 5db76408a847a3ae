/** Browsers give a page no location while it is hidden. */
export async function startLocationTask(): Promise<boolean> {
  return false;
}

export async function stopLocationTaskIfIdle(): Promise<void> {}
