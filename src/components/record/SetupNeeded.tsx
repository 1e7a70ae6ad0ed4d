import { useTranslation } from 'react-i18next';

import type { RecordControls } from '../../hooks/useRecordControls';
import { EmptyState, InlineError, Screen } from '../ui';

interface SetupNeededProps {
  controls: RecordControls;
}

/** Replaces the camera while the first-run flow is deferred, so no drive skips its questions. */
export function SetupNeeded({ controls }: SetupNeededProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="videocam-outline"
        title={t('record.setup.title')}
        message={t('record.setup.body')}
        action={{ label: t('record.setup.action'), onPress: controls.resumeOnboarding }}
      />
      <InlineError message={controls.errorMessage} />
    </Screen>
  );
}
