import { useEffect, useState } from 'react';

import { reportError } from '../services/reportError';
import { useServices } from './useServices';

/** Null until `path` is resolved, so that a recycled view never shows the previous file. */
export function useFileUri(path: string | null): string | null {
  const { files } = useServices().platform;
  const [resolved, setResolved] = useState<{ path: string; uri: string } | null>(null);

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    files.getUri(path).then(
      (uri) => isCurrent && setResolved({ path, uri }),
      (error: unknown) => reportError(`resolving the URI of ${path}`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return resolved?.path === path ? resolved.uri : null;
}
