type StoreSwitcherProps = { onDone: () => void };

export function StoreSwitcher(_props: StoreSwitcherProps) {
  return null;
}
