import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import styles from './Scope.module.css';

const METHOD_STEPS = ['files', 'chain', 'receipts'] as const;
const LIMITS = ['scene', 'gps', 'completeness', 'operator'] as const;

/** The method, and what it does not establish. */
export function Scope() {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('method.title')}>
        <ol className={styles.list}>
          {METHOD_STEPS.map((step) => (
            <li key={step}>{t(`method.${step}`)}</li>
          ))}
        </ol>
      </Card>
      <Card title={t('limits.title')}>
        <ul className={styles.list}>
          {LIMITS.map((limit) => (
            <li key={limit}>{t(`limits.${limit}`)}</li>
          ))}
        </ul>
      </Card>
    </>
  );
}
