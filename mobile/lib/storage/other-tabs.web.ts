/** Calls back when another tab of this browser may have changed what is stored under `key`. */
export function watchOtherTabs(key: string, onChange: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key || event.key === null) onChange();
  });
  // A page kept for the back button hears nothing while it is away.
  window.addEventListener('pageshow', (event) => {
    if (event.persisted) onChange();
  });
}
