import { useState } from 'react';

import { getErrorMessage } from '../../input/inputFile';
import { saveBlob } from '../services/originals';

export function useDownload(fileName: string, loadBlob: () => Promise<Blob>) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startDownload() {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      saveBlob(await loadBlob(), fileName);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, errorMessage, startDownload };
}
