import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloseCircle, IoShieldCheckmark, IoWarning } from 'react-icons/io5';

import { useFormatters } from '../../hooks/useFormatters';
import { listFindings } from '../../services/findings';
import type { Report } from '../../services/report';
import { TONE_ICONS } from '../../utils/tone';
import styles from './VerdictBanner.module.css';
import {
  describeFinding,
  getVerdictSummary,
  getVerdictTitle,
  summarizeChecks,
} from './verdictText';

const APPEARANCES = {
  pass: { tone: 'success', Icon: IoShieldCheckmark },
  warn: { tone: 'warning', Icon: IoWarning },
  fail: { tone: 'error', Icon: IoCloseCircle },
} as const;

interface Props {
  report: Report;
}

export function VerdictBanner({ report }: Props) {
  const { t } = useTranslation();
  const format = useFormatters();
  const titleRef = useRef<HTMLHeadingElement>(null);
  const { verdict, status, receiptStatus } = report.result;
  const { tone, Icon } = APPEARANCES[verdict];
  const findings = listFindings(report);

  // The focused button is gone by now, and a screen reader should go on with the verdict.
  useEffect(() => titleRef.current?.focus(), []);

  return (
    <section
      className={styles.banner}
      aria-label={t('verdict.label')}
      data-tone={tone}
      data-verdict={verdict}
      data-status={status}
      data-receipt-status={receiptStatus}
    >
      <div className={styles.statement}>
        <Icon aria-hidden className={styles.icon} />
        <h1 ref={titleRef} tabIndex={-1}>
          {getVerdictTitle(t, format, report)}
        </h1>
        <div className={styles.summary}>
          {getVerdictSummary(t, format, report).map((line) => (
            <p key={line}>{line}</p>
          ))}
        </div>
        {findings.length > 0 && (
          <ul className={styles.findings}>
            {findings.map((finding) => {
              const { subject, text } = describeFinding(t, format, report, finding);
              const findingTone = finding.isFailure ? 'error' : 'warning';
              return (
                <li key={finding.cause} data-tone={findingTone} data-cause={finding.cause}>
                  {subject && <strong>{subject}</strong>} {text}
                </li>
              );
            })}
          </ul>
        )}
      </div>
      <ul className={styles.checks}>
        {summarizeChecks(t, format, report).map((check) => {
          const CheckIcon = TONE_ICONS[check.tone];
          return (
            <li key={check.title} data-tone={check.tone}>
              <CheckIcon aria-hidden size={22} />
              <div>
                <strong>{check.title}</strong>
                <p>{check.detail}</p>
              </div>
            </li>
          );
        })}
      </ul>
    </section>
  );
}
