import type { Profile } from '@food-delivery/domain';
import { useEffect, useRef, useState } from 'react';
import { GATE_TRIES } from '@/constants/gate';
import { checkPassword } from '@/services/accountService';
import { deviceCheck } from '@/services/deviceCheck';
import { toFailure } from '@/services/failure';
import { gateFailed, gatePassed } from '@/store/gateSlice';
import { signOut } from '@/store/session';
import { useAction } from './useAction';
import { useAppDispatch, useAppSelector } from './useAppState';
import { useText } from './useText';

export function useGateCheck(profile: Profile) {
  const prompt = useText().accounts.gate.title;
  const dispatch = useAppDispatch();
  const { failures, credential } = useAppSelector((state) => state.gate);
  const [method, setMethod] = useState<'device' | 'password'>();
  const triesLeft = GATE_TRIES - failures;

  const askDevice = useAction(async () => {
    if (triesLeft <= 0) return;
    const result = await deviceCheck.ask({ prompt, profile, credential });
    if (result.outcome === 'passed') dispatch(gatePassed(result.credential));
    else if (result.outcome === 'failed') dispatch(gateFailed());
    else if (result.outcome === 'unavailable') setMethod('password');
  });

  const start = useAction(async () => {
    const available = await deviceCheck.isAvailable();
    setMethod(available ? 'device' : 'password');
    if (available && deviceCheck.startsUnasked) void askDevice.run();
  });

  const startOnce = useRef(start.run);
  useEffect(() => void startOnce.current(), []);

  // An effect, so that closing the app on the last failure does not escape it.
  useEffect(() => {
    if (triesLeft <= 0) void dispatch(signOut());
  }, [dispatch, triesLeft]);

  /** Only the server's word that the password is wrong is a failure; not reaching it throws. */
  const tryPassword = async (password: string): Promise<void> => {
    try {
      await checkPassword({ password });
      dispatch(gatePassed());
    } catch (thrown) {
      if (toFailure(thrown).status !== 422) throw thrown;
      dispatch(gateFailed());
    }
  };

  return {
    method: triesLeft > 0 ? method : undefined,
    start,
    failures,
    triesLeft,
    askDevice,
    tryPassword,
  };
}
