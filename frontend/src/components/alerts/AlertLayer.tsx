export function AlertLayer() {
  return null;
}
