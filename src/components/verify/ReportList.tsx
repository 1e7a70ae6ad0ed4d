import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useTripOffset } from '../../hooks/useTripOffset';
import type { VerificationReport, VerifiedSegment } from '../../services/verification/types';
import { ReportSummary } from './ReportSummary';
import { SegmentDetailsDialog } from './SegmentDetailsDialog';
import { VerifiedSegmentRow } from './VerifiedSegmentRow';

interface ReportListProps {
  report: VerificationReport;
  /** Rows then name the day as well as the time. */
  spansTrips: boolean;
}

export function ReportList({ report, spansTrips }: ReportListProps) {
  const { formatTime, formatDayAndTime } = useFormatters();
  const getTripOffset = useTripOffset();
  const [openResult, setOpenResult] = useState<VerifiedSegment | null>(null);
  const formatStart = spansTrips ? formatDayAndTime : formatTime;

  return (
    <>
      <FlashList
        data={report.segments}
        keyExtractor={({ id }) => id}
        tabIndex={0}
        ListHeaderComponent={<ReportSummary report={report} />}
        renderItem={({ item, index }) => (
          <VerifiedSegmentRow
            result={item}
            time={formatStart(item.segment.startedAt, getTripOffset(item.tripId))}
            precedingGap={report.gaps.find(
              ({ tripId, beforeIndex }) => tripId === item.tripId && beforeIndex === item.index,
            )}
            isFirst={index === 0}
            isLast={index === report.segments.length - 1}
            onPress={() => setOpenResult(item)}
          />
        )}
      />
      {openResult && (
        <SegmentDetailsDialog
          result={openResult}
          utcOffsetMinutes={getTripOffset(openResult.tripId)}
          onClose={() => setOpenResult(null)}
        />
      )}
    </>
  );
}
