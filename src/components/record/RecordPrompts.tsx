import { useTranslation } from 'react-i18next';

import type { RecordControls } from '../../hooks/useRecordControls';
import { Dialog } from '../ui';

interface RecordPromptsProps {
  controls: RecordControls;
}

export function RecordPrompts({ controls }: RecordPromptsProps) {
  const { t } = useTranslation();
  return (
    <>
      {controls.prompt === 'stayOnScreen' && (
        <Dialog
          icon="phone-portrait-outline"
          title={t('record.stayOnScreen.title')}
          message={t('record.stayOnScreen.body')}
          actions={[
            { label: t('record.stayOnScreen.confirm'), onPress: controls.confirmStayOnScreen },
          ]}
          onClose={controls.closePrompt}
        />
      )}
      {controls.prompt === 'microphoneDenied' && (
        <Dialog
          icon="mic-off-outline"
          tone="warning"
          title={t('record.microphoneDenied.title')}
          message={t('permissions.microphone.denied')}
          actions={[{ label: t('permissions.openSettings'), onPress: controls.openSystemSettings }]}
          closeLabel={t('permissions.skip')}
          onClose={controls.closePrompt}
        />
      )}
    </>
  );
}
