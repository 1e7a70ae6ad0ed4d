import { useRef } from 'react';

import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import styles from './PreviewPage.module.css';
import { usePhone } from './usePhone';

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const phone = usePhone(frameRef);
  return (
    <main className={styles.page}>
      <div className={styles.stage}>
        <PhoneFrame frameRef={frameRef} phone={phone} />
      </div>
      <section aria-label="Control panel" className={styles.panel}>
        <h1>Roadseal preview</h1>
        {phone ? <ControlPanel phone={phone} /> : <p>Starting the phone…</p>}
      </section>
    </main>
  );
}
