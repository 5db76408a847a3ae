/** Names the browser's tab. Phones have none; see the web twin. */
export function PageTitle(_props: { title?: string }): null {
  return null;
}
