import type { ReactNode } from 'react';

import styles from './FactList.module.css';

interface Props {
  /** A fact whose value is null or undefined is left out. */
  facts: [label: string, value: ReactNode][];
}

export function FactList({ facts }: Props) {
  return (
    <dl className={styles.list}>
      {facts
        .filter(([, value]) => value !== null && value !== undefined)
        .map(([label, value]) => (
          <div key={label} className={styles.fact}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
