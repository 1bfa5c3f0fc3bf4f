import { useEffect, useState } from 'react';

/** True once `flag` has been true for `durationMs`. */
export function useSustainedFlag(flag: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [flag, durationMs]);

  return flag && hasElapsed;
}
