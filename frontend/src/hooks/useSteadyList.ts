import { useCallback, useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

/** Rows keep their places for this long after a change or a touch. */
export const HOLD_MS = 1200;
/** A pointer that never rests does not keep a list out of order for ever. */
const LONGEST_HOLD_MS = 8000;
/** A tap this soon after something moved was aimed at what was there before. */
export const TAP_GUARD_MS = 450;
const CHECK_MS = 200;

/** True for a moment after `value` changes. */
export function useJustChanged(value: unknown): boolean {
  const [seen, setSeen] = useState({ value, fresh: false });
  if (seen.value !== value) setSeen({ value, fresh: true });
  useEffect(() => {
    if (!seen.fresh) return;
    const timer = setTimeout(
      () => setSeen({ ...seen, fresh: false }),
      TAP_GUARD_MS,
    );
    return () => clearTimeout(timer);
  }, [seen]);
  return seen.fresh;
}

/**
 * Keeps rows from sliding under a finger. A row that leaves keeps its place and a new one goes last,
 * until the list has been left alone. The rows that then move ignore taps for a moment.
 */
export function useSteadyList(ids: string[]) {
  const [shown, setShown] = useState(ids);
  const placed = new Set(shown);
  const arrivals = ids.filter((id) => !placed.has(id));
  if (arrivals.length > 0) setShown([...shown, ...arrivals]);

  const [move, setMove] = useState<{ from: number } | null>(null);
  const justMoved = useJustChanged(move);
  const noteMove = useCallback((from: number) => setMove({ from }), []);

  const finger = useRef({ down: false, at: 0 });
  const latest = useRef({ ids, shown });
  useEffect(() => {
    latest.current = { ids, shown };
  });

  const settled = shallowEqual(shown, ids);
  useEffect(() => {
    if (settled) return;
    const since = Date.now();
    const timer = setInterval(() => {
      const { down, at } = finger.current;
      const inUse = down || Date.now() - Math.max(since, at) < HOLD_MS;
      if (inUse && Date.now() - since < LONGEST_HOLD_MS) return;
      const { ids: next, shown: before } = latest.current;
      const from = next.findIndex((id, index) => id !== before[index]);
      if (from >= 0) noteMove(from);
      setShown(next);
    }, CHECK_MS);
    return () => clearInterval(timer);
  }, [settled, noteMove]);

  const touch = (down = finger.current.down): void => {
    finger.current = { down, at: Date.now() };
  };

  return {
    shown,
    /** Rows from this index on have just moved. */
    movedFrom: justMoved && move ? move.from : Infinity,
    noteMove,
    touchHandlers: {
      onTouchStart: () => touch(true),
      onTouchEnd: () => touch(false),
      onTouchCancel: () => touch(false),
      onPointerMove: () => touch(),
    },
  };
}
