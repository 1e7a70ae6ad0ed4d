import { useTranslation } from 'react-i18next';

import type { ManifestSegment } from '../../../../src/evidence';
import { formatOverlayTime } from '../../../../src/telemetry';
import { useFormatters } from '../../hooks/useFormatters';
import type { Report } from '../../services/report';
import { Card } from '../ui/Card';
import { FactList } from '../ui/FactList';
import { describeAudio, describeCamera } from './reportedText';

interface Props {
  report: Report;
}

export function ReportedFacts({ report }: Props) {
  const { t } = useTranslation();
  const { formatRange, formatUtcTime, formatNumber } = useFormatters();
  const { segments, impactEvents, utcOffsetMinutes, exportedAt } = report.manifest;
  const listDistinct = (describe: (translate: typeof t, segment: ManifestSegment) => string) =>
    [...new Set(segments.map((segment) => describe(t, segment)))].join(' / ');
  const impactLines = impactEvents.map((event, index) => (
    <p key={index}>
      {t('reported.impact', {
        peak: formatNumber(event.peakG),
        time: formatOverlayTime(Date.parse(event.t), utcOffsetMinutes),
      })}
    </p>
  ));
  // The server writes a link's manifest on each request, so its time says nothing about the phone.
  const exportTime = report.shareExpiresAt ? null : formatUtcTime(Date.parse(exportedAt));
  return (
    <Card title={t('reported.title')}>
      <FactList
        facts={[
          [t('reported.impacts'), impactLines.length > 0 ? impactLines : t('none')],
          [t('reported.localTime'), formatRange(report.range, utcOffsetMinutes)],
          [t('reported.camera'), listDistinct(describeCamera)],
          [t('reported.audio'), listDistinct(describeAudio)],
          [t('reported.exported'), exportTime],
        ]}
      />
    </Card>
  );
}
