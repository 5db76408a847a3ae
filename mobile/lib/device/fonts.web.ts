/** The page's style sheet loads small subsets from public/fonts, and nothing waits for them. */
export function useFontsReady(): boolean {
  return true;
}
