import { useTranslation } from 'react-i18next';

import type { Verdict, VerificationResult } from '../../evidence';
import type { AsyncQuery } from '../../hooks/useAsyncQuery';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../hooks/useServices';
import type { Tone } from '../../theme';
import { listVerdictCauses } from '../../utils/verificationText';
import { Banner } from '../ui';

const TONES: Record<Verdict, Tone> = { pass: 'success', warn: 'warning', fail: 'error' };

interface VerdictPreviewProps {
  query: AsyncQuery<VerificationResult>;
  onOpenDetails: () => void;
}

export function VerdictPreview({ query, onOpenDetails }: VerdictPreviewProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { segments } = useServices();
  const { result, progress } = query;

  if (query.status === 'failed') {
    return (
      <Banner
        tone="warning"
        title={t('verify.failed')}
        message={query.errorMessage}
        action={{ label: t('common.retry'), onPress: query.restart }}
      />
    );
  }
  if (!result) {
    return (
      <Banner
        tone="neutral"
        icon="shield-half"
        title={t('verify.running')}
        message={progress ? t('verify.progress', { ...progress }) : t('common.loading')}
      />
    );
  }
  const isPass = result.verdict === 'pass';
  const causes = listVerdictCauses(result, t, segments);
  if (isOffline && ['none', 'unverified'].includes(result.receiptStatus)) {
    causes.push(t('export.verdict.offline'));
  }
  return (
    <Banner
      tone={TONES[result.verdict]}
      title={t(`export.verdict.${result.verdict}`)}
      message={isPass ? t('verify.receipt.valid.title') : causes.join('\n')}
      action={isPass ? undefined : { label: t('export.verdict.details'), onPress: onOpenDetails }}
    />
  );
}
