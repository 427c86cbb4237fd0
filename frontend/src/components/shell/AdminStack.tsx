import { ScreenStack } from './ScreenStack';

export function AdminStack() {
  return <ScreenStack guard={(screen) => screen} />;
}
