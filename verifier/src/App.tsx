import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './App.module.css';
import { Header } from './components/layout/Header';
import { ReportView } from './components/layout/ReportView';
import { FailureView } from './components/start/FailureView';
import { ProgressView } from './components/start/ProgressView';
import { StartView } from './components/start/StartView';
import { useEvidenceCheck } from './hooks/useEvidenceCheck';

export function App() {
  const { t, i18n } = useTranslation();
  const { state, checkFiles, retry, reset } = useEvidenceCheck();

  useEffect(() => {
    document.documentElement.lang = i18n.language;
    document.title = t('header.pageTitle');
  }, [t, i18n.language]);

  return (
    <>
      <Header />
      <main className={styles.main}>
        {state.phase === 'idle' && <StartView onFiles={checkFiles} />}
        {state.phase === 'checking' && <ProgressView progress={state.progress} onCancel={reset} />}
        {state.phase === 'failed' && (
          <FailureView failure={state.failure} onFiles={checkFiles} onRetry={retry} />
        )}
        {state.phase === 'checked' && <ReportView report={state.report} onReset={reset} />}
      </main>
    </>
  );
}
