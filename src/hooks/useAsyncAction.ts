import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ErrorKey, getErrorKey, isCancellation } from '../i18n/errorKeys';
import { reportError } from '../services/reportError';

/**
 * Runs `action` once at a time and reports its failure as translated text. `run` never rejects:
 * it resolves to whether the action succeeded. A cancellation has no message.
 */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorKey | null>(null);
  // State lags a render behind, which would let a double tap through.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorCode(null);
    try {
      await action(...args);
      return true;
    } catch (error) {
      if (isCancellation(error)) return false;
      const code = getErrorKey(error);
      if (code === 'unexpected') reportError('user action', error);
      setErrorCode(code);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    run,
    isBusy,
    errorCode,
    errorMessage: errorCode && t(`errors.${errorCode}`),
    clearError: () => setErrorCode(null),
  };
}
