import { useEffect, useState } from 'react';

import { reportError } from '../services/reportError';
import { useServices } from './useServices';

/** Null until `path` is resolved, so that a recycled row never shows another row's image. */
export function useThumbnailUri(path: string | null): string | null {
  const { files } = useServices().platform;
  const [resolved, setResolved] = useState<{ path: string; uri: string } | null>(null);

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    files.getUri(path).then(
      (uri) => isCurrent && setResolved({ path, uri }),
      (error: unknown) => reportError(`resolving thumbnail ${path}`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return resolved?.path === path ? resolved.uri : null;
}
