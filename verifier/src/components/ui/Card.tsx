import { useId, type ReactNode } from 'react';

import styles from './Card.module.css';

interface Props {
  title: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Card({ title, accessory, className = '', children }: Props) {
  const titleId = useId();
  return (
    <section className={`${styles.card} ${className}`} aria-labelledby={titleId}>
      <div className={styles.header}>
        <h2 id={titleId} className={styles.title}>
          {title}
        </h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}
