import type { Report } from '../../services/report';
import { PlaybackSection } from '../playback/PlaybackSection';
import { ReportedFacts } from '../records/ReportedFacts';
import { Scope } from '../records/Scope';
import { SealedFacts } from '../records/SealedFacts';
import { SegmentRecords } from '../records/SegmentRecords';
import { VerdictBanner } from '../verdict/VerdictBanner';
import { ReportActions } from './ReportActions';
import styles from './ReportView.module.css';

interface Props {
  report: Report;
  onReset(): void;
}

export function ReportView({ report, onReset }: Props) {
  return (
    <div className={styles.report}>
      <VerdictBanner report={report} />
      <ReportActions report={report} onReset={onReset} />
      <PlaybackSection report={report} />
      <div className={styles.pair}>
        <SealedFacts report={report} />
        <ReportedFacts report={report} />
      </div>
      <div className={styles.pair}>
        <Scope />
      </div>
      <SegmentRecords report={report} />
    </div>
  );
}
