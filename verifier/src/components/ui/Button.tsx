import type { ButtonHTMLAttributes } from 'react';
import type { IconType } from 'react-icons';

import styles from './Button.module.css';

interface Props extends ButtonHTMLAttributes<HTMLButtonElement> {
  variant?: 'primary' | 'secondary' | 'plain' | 'round';
  icon?: IconType;
}

export function Button({ variant = 'secondary', icon: Icon, children, ...attributes }: Props) {
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      title={attributes['aria-label']}
      {...attributes}
    >
      {Icon && <Icon aria-hidden size={20} />}
      {children && <span>{children}</span>}
    </button>
  );
}
