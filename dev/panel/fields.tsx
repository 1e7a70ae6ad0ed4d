import { useState, type ReactNode } from 'react';

import styles from './fields.module.css';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className={styles.section}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Row({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div role="group" aria-label={label} className={styles.row}>
      <span>{label}</span>
      <div className={styles.options}>{children}</div>
    </div>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** Pairs of a value and its label. */
  options: readonly (readonly [Value, string])[];
  onChange(value: Value): void;
}

export function Choice<Value>({ label, value, options, onChange }: ChoiceProps<Value>) {
  return (
    <Row label={label}>
      {options.map(([option, text]) => (
        <button key={text} aria-pressed={option === value} onClick={() => onChange(option)}>
          {text}
        </button>
      ))}
    </Row>
  );
}

/** Runs actions of the simulator and renders the last failure beside the control. */
function useAction() {
  const [errorText, setErrorText] = useState<string | null>(null);
  const runAction = async (action: () => unknown) => {
    setErrorText(null);
    try {
      await action();
    } catch (error) {
      setErrorText(String(error));
    }
  };
  const errorElement = errorText && (
    <p role="alert" className={styles.error}>
      {errorText}
    </p>
  );
  return { runAction, errorElement };
}

export function ActionButton({ label, action }: { label: string; action(): unknown }) {
  const { runAction, errorElement } = useAction();
  return (
    <>
      <button onClick={() => runAction(action)}>{label}</button>
      {errorElement}
    </>
  );
}

interface FileFieldProps {
  label: string;
  accept: string;
  fileName: string | null;
  onChange(file: File | null): Promise<void>;
}

export function FileField({ label, accept, fileName, onChange }: FileFieldProps) {
  const { runAction, errorElement } = useAction();
  return (
    <Row label={label}>
      {fileName ? (
        <ActionButton label={`Remove ${fileName}`} action={() => onChange(null)} />
      ) : (
        <input
          type="file"
          aria-label={label}
          accept={accept}
          onChange={({ target }) => runAction(() => onChange(target.files?.[0] ?? null))}
        />
      )}
      {errorElement}
    </Row>
  );
}
