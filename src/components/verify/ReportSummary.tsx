import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useTripOffset } from '../../hooks/useTripOffset';
import type { VerificationReport } from '../../services/verification/types';
import { spacing, toneColorNames } from '../../theme';
import { describeChecks, describeReport } from '../../utils/verificationText';
import { CHAIN_STATUS_APPEARANCE } from '../clips/chainStatusAppearance';
import { SegmentStrip } from '../clips/SegmentStrip';
import { Card, IconTile, Text } from '../ui';
import { CheckRow } from './CheckRow';

interface ReportSummaryProps {
  report: VerificationReport;
}

export function ReportSummary({ report }: ReportSummaryProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getTripOffset = useTripOffset();
  // A report on all recordings lists only the problems, which a strip would show out of scale.
  const isEverySegmentListed = report.segments.length === report.segmentCount;

  return (
    <View style={styles.summary}>
      <View role="status" aria-live="polite" style={styles.verdict}>
        <IconTile size="large" {...CHAIN_STATUS_APPEARANCE[report.displayStatus]} />
        <Text role="heading" variant="title" align="center">
          {t(`clips.chain.${report.displayStatus}`)}
        </Text>
        <Text variant="label" color="secondaryText" align="center">
          {describeReport(report, t)}
        </Text>
      </View>
      {isEverySegmentListed && (
        <SegmentStrip
          cellColors={report.segments.map(
            ({ displayStatus }) =>
              toneColorNames[CHAIN_STATUS_APPEARANCE[displayStatus].tone].foreground,
          )}
        />
      )}
      <Card variant="list">
        {describeChecks(report, { t, formatters, getTripOffset }).map((check) => (
          <CheckRow key={check.title} check={check} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.ms, paddingHorizontal: spacing.md, paddingBottom: spacing.ms },
  verdict: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
