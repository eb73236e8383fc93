/** Only a browser tab has a title. */
export function DocumentTitle(_props: { title: string }) {
  return null;
}
