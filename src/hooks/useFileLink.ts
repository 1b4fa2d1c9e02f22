import { useEffect, useState } from 'react';
import { device } from '@/device';

/** Undefined while it loads, and null where the file is gone. */
export const useFileLink = (path: string): string | null | undefined => {
  const [linked, setLinked] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let current = true;
    const link = device.files.link(path).catch(() => null);
    void link.then(
      (found) => current && setLinked({ path, uri: found?.uri ?? null }),
    );
    return () => {
      current = false;
      void link.then((found) => found?.release());
    };
  }, [path]);
  return linked?.path === path ? linked.uri : undefined;
};
