/** Only a web page can be reloaded or closed under a form. */
export function holdPage(): () => void {
  return () => undefined;
}
