import { useRef, useState } from 'react';

export type Action<Args extends unknown[]> = {
  /** Never rejects, and ignores a second tap while the first is under way. */
  run: (...args: Args) => Promise<void>;
  retry: () => Promise<void>;
  reset: () => void;
  busy: boolean;
  error: unknown;
};

/** The busy and failed states of something that a button starts. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => unknown,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const running = useRef(false);
  const last = useRef<Args>(null);

  const run = async (...args: Args): Promise<void> => {
    if (running.current) return;
    running.current = true;
    last.current = args;
    setBusy(true);
    setError(null);
    try {
      await perform(...args);
    } catch (thrown) {
      setError(thrown);
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return {
    run,
    retry: async () => {
      if (last.current) await run(...last.current);
    },
    reset: () => setError(null),
    busy,
    error,
  };
}
