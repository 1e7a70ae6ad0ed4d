import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useLoopCapEditor } from '../../hooks/useLoopCapEditor';
import type { SettingsEditor } from '../../hooks/useSettings';
import { BYTES_PER_MB, getLoopMinutes } from '../../services/segments/loopCapacity';
import { Dialog } from '../ui';
import { SliderRow } from './SliderRow';

export function LoopStorageRow(editor: SettingsEditor) {
  const { t } = useTranslation();
  const { formatBytes, formatDuration } = useFormatters();
  const loop = useLoopCapEditor(editor);
  const size = formatBytes(loop.capMB * BYTES_PER_MB);

  return (
    <>
      <SliderRow
        icon="repeat"
        label={t('settings.recording.loop')}
        description={t('settings.recording.loopDescription', {
          duration: formatDuration(getLoopMinutes(loop.capMB) * 60_000),
        })}
        valueText={size}
        min={0}
        max={loop.lastStopIndex}
        step={1}
        value={loop.stopIndex}
        onChange={loop.previewStop}
        onCommit={loop.commitStop}
      />
      {loop.isConfirming && (
        <Dialog
          icon="repeat"
          tone="warning"
          title={t('settings.recording.lowerLoopTitle', { size })}
          message={t('settings.recording.lowerLoopMessage', {
            used: formatBytes(loop.usedBytes),
          })}
          actions={[
            {
              variant: 'destructive',
              label: t('settings.recording.lowerLoopConfirm'),
              onPress: loop.confirmDraft,
            },
          ]}
          onClose={loop.discardDraft}
        />
      )}
    </>
  );
}
