import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'orders';
let held = false;

export async function keepScreenAwake(wanted: boolean): Promise<void> {
  if (wanted === held) return;
  held = wanted;
  try {
    await (wanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG));
  } catch {
    // A browser refuses the lock on a low battery, and drops it when the tab is hidden.
    held = false;
  }
}
