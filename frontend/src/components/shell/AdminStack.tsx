import { useAppSelector } from '@/hooks/useAppState';
import { ScreenStack } from './ScreenStack';

/** No admin screen is mounted while the gate is closed. */
export function AdminStack() {
  const unlocked = useAppSelector((state) => state.gate.unlocked);
  return <ScreenStack guard={(screen) => unlocked && screen} />;
}
