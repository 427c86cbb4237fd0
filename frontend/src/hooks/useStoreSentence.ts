export function useStoreSentence(): string | null {
  return null;
}
