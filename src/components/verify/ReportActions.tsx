import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VerifyTarget } from '../../hooks/useVerification';
import type { VerificationReport } from '../../services/verification/types';
import { RestoreDialog } from '../clips/RestoreDialog';
import { Button } from '../ui';

interface ReportActionsProps {
  report: VerificationReport;
  /** Null for a report on all recordings, which cannot be exported as one. */
  exportTarget: VerifyTarget | null;
  onRestored: () => void;
}

export function ReportActions({ report, exportTarget, onRestored }: ReportActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const [isRestoring, setIsRestoring] = useState(false);
  const backedUpResults = report.segments.filter(
    ({ segment }) => segment.uploadState === 'uploaded',
  );
  // The backup holds videos, so it cannot repair a changed link or receipt.
  const damagedResults = backedUpResults.filter(
    ({ reason }) => reason === 'file_mismatch' || reason === 'file_absent',
  );
  const isRepair = damagedResults.length > 0;
  const restorableResults = isRepair
    ? damagedResults
    : backedUpResults.filter(({ status }) => status === 'pruned');

  return (
    <>
      {restorableResults.length > 0 && (
        <Button
          icon="cloud-download-outline"
          variant={isRepair ? 'primary' : 'secondary'}
          label={t(isRepair ? 'verify.restoreOriginal' : 'clips.clip.restore')}
          onPress={() => setIsRestoring(true)}
        />
      )}
      {exportTarget && !isRepair && (
        <Button
          icon="share-outline"
          label={t('verify.export')}
          onPress={() => router.push({ pathname: '/export', params: exportTarget })}
        />
      )}
      {isRestoring && (
        <RestoreDialog
          segments={restorableResults.map(({ segment }) => segment)}
          onClose={() => setIsRestoring(false)}
          onRestored={onRestored}
        />
      )}
    </>
  );
}
