/** Spanish weekdays are in lower case, except where they start a line. */
export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}
