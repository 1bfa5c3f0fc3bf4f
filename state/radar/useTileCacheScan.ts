import { useEffect, useState } from 'react';

import { useServices } from '@/state/services';

/** Lists the tiles on disk each time that `isActive` becomes true. Returns true once the lists are current. */
export function useTileCacheScan(isActive: boolean): boolean {
  const { frameCache, coverageCache } = useServices().radar;
  const [isScanned, setIsScanned] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    // A directory that cannot be read must not stop the download.
    void Promise.allSettled([frameCache.scanDirectory(), coverageCache.scanDirectory()]).then(() => setIsScanned(true));
    return () => setIsScanned(false);
  }, [frameCache, coverageCache, isActive]);

  return isActive && isScanned;
}
