import type { Profile } from '@food-delivery/domain';

export type CheckResult =
  /** `credential` is what a browser needs to recognise its authenticator next time. */
  | { outcome: 'passed'; credential?: string }
  /** `interrupted`: leaving the app ended the prompt. `unavailable`: the device could not ask. */
  | { outcome: 'failed' | 'interrupted' | 'unavailable' };

export type CheckRequest = {
  prompt: string;
  profile: Profile;
  credential: string | null;
};

/** The device's own face, fingerprint or passcode check. */
export type DeviceCheck = {
  /** False where a prompt may only follow a tap. */
  startsUnasked: boolean;
  isAvailable: () => Promise<boolean>;
  ask: (request: CheckRequest) => Promise<CheckResult>;
};
