import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VerifyTarget } from '../../hooks/useVerification';
import type { VerificationReport } from '../../services/verification/types';
import { planRestore } from '../../utils/restorePlan';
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
  const { isRepair, segments } = planRestore(report);

  return (
    <>
      {segments.length > 0 && (
        <Button
          icon="cloud-download-outline"
          variant={isRepair ? 'primary' : 'secondary'}
          label={t(isRepair ? 'verify.restoreOriginal' : 'clips.clip.restore')}
          onPress={() => setIsRestoring(true)}
        />
      )}
      {exportTarget && !isRepair && report.statusCounts.notBackedUp < report.segmentCount && (
        <Button
          icon="share-outline"
          label={t('verify.export')}
          onPress={() => router.push({ pathname: '/export', params: exportTarget })}
        />
      )}
      {isRestoring && (
        <RestoreDialog
          segments={segments}
          onClose={() => setIsRestoring(false)}
          onRestored={onRestored}
        />
      )}
    </>
  );
}
