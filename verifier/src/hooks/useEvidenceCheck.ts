import { useCallback, useEffect, useState } from 'react';

import type { Progress } from '../../../src/types/domain';
import { checkEvidence, type EvidenceSource } from '../services/checkEvidence';
import { describeFailure, type Failure } from '../services/failure';
import type { Report } from '../services/report';
import { parseShareToken } from '../services/shareInput';

type CheckState =
  | { phase: 'idle' }
  | { phase: 'checking'; progress: Progress | null }
  | { phase: 'checked'; report: Report }
  | { phase: 'failed'; failure: Failure };

function getLinkSource(): EvidenceSource | null {
  const token = parseShareToken(location.hash);
  return token ? { token } : null;
}

/** Checks the share link in the address bar, or the files that the reviewer chooses. */
export function useEvidenceCheck() {
  const [source, setSource] = useState(getLinkSource);
  const [update, setUpdate] = useState<{ source: EvidenceSource; state: CheckState }>();

  useEffect(() => {
    const handleHashChange = () => setSource(getLinkSource());
    addEventListener('hashchange', handleHashChange);
    return () => removeEventListener('hashchange', handleHashChange);
  }, []);

  useEffect(() => {
    if (!source) return;
    const controller = new AbortController();
    const publishState = (state: CheckState) => {
      if (!controller.signal.aborted) setUpdate({ source, state });
    };
    checkEvidence(source, controller.signal, (progress) =>
      publishState({ phase: 'checking', progress }),
    ).then(
      (report) => publishState({ phase: 'checked', report }),
      (error: unknown) => {
        publishState({ phase: 'failed', failure: describeFailure(error) });
        controller.abort();
      },
    );
    return () => controller.abort();
  }, [source]);

  const leaveLink = useCallback((nextSource: EvidenceSource | null) => {
    if (location.hash) history.pushState(null, '', location.pathname);
    setSource(nextSource);
  }, []);

  const initialState: CheckState = source
    ? { phase: 'checking', progress: null }
    : { phase: 'idle' };
  return {
    state: update?.source === source ? update.state : initialState,
    checkFiles: (files: readonly File[]) => leaveLink({ files }),
    retry: () => setSource(source && { ...source }),
    reset: () => leaveLink(null),
  };
}
