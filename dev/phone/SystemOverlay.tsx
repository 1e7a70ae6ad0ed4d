import { useSyncExternalStore } from 'react';

import './lineBreaks.css';
import './safeArea.css';
import type { StatusStore, SystemDialog } from './status';
import styles from './SystemOverlay.module.css';

interface Props {
  status: StatusStore;
}

/** What the operating system draws over the app: its prompts and the home screen. */
export function SystemOverlay({ status }: Props) {
  const { appState, isKilled, busyText, dialog } = useSyncExternalStore(
    status.subscribe,
    status.getState,
  );
  const openApp = () =>
    isKilled ? location.assign('/') : status.update({ appState: 'foreground' });
  return (
    <>
      {busyText && (
        <div role="status" className={styles.cover}>
          {busyText}
        </div>
      )}
      {(isKilled || appState === 'background') && (
        <div className={styles.cover}>
          {isKilled ? 'Roadseal is not running.' : 'Roadseal is in the background.'}
          <button onClick={openApp}>Open Roadseal</button>
        </div>
      )}
      {dialog && <Prompt key={dialog.title} dialog={dialog} />}
    </>
  );
}

function Prompt({ dialog }: { dialog: SystemDialog }) {
  return (
    <dialog
      ref={(element) => element?.showModal()}
      aria-label={dialog.title}
      className={styles.dialog}
      onClose={({ currentTarget }) =>
        dialog.onClose({
          button: currentTarget.returnValue,
          inputValue: currentTarget.querySelector('input')?.value ?? '',
        })
      }
    >
      <form method="dialog">
        <h2>{dialog.title}</h2>
        {dialog.body && <p>{dialog.body}</p>}
        {dialog.input && (
          <label>
            {dialog.input.label}
            <input defaultValue={dialog.input.initialValue} />
          </label>
        )}
        {dialog.buttons.map((button) => (
          <button key={button} value={button}>
            {button}
          </button>
        ))}
      </form>
    </dialog>
  );
}
