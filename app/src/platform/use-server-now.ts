import { useEffect, useReducer } from 'react';
import { serverNow } from './server-clock';

/** The server's time, drawing the component again at that interval, or never with `false`. */
export function useServerNow(everyMs: number | false): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    if (everyMs === false) return;
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
