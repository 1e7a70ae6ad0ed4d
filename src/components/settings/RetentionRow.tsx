import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettingsEditor } from '../../hooks/useSettings';
import { ActionSheet, Dialog, ListRow } from '../ui';
import { CLEANUP_AGES_DAYS } from './cleanupAges';

export function RetentionRow({ settings, updateSettings }: SettingsEditor) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [unconfirmedDays, setUnconfirmedDays] = useState<number | null>(null);
  const title = t('settings.cleanup.rule');

  const formatAge = (count: number) => t('settings.cleanup.days', { count });
  const formatRule = (days: number | null) =>
    days === null
      ? t('settings.cleanup.ruleOff')
      : t('settings.cleanup.ruleAfter', { age: formatAge(days) });

  function saveRule(backupRetentionDays: number | null) {
    updateSettings({ backupRetentionDays });
    setUnconfirmedDays(null);
  }

  return (
    <>
      <ListRow
        icon="timer-outline"
        title={title}
        value={formatRule(settings.backupRetentionDays)}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <ActionSheet
          title={title}
          options={[null, ...CLEANUP_AGES_DAYS].map((days) => ({
            label: formatRule(days),
            isSelected: days === settings.backupRetentionDays,
            onPress: () => (days === null ? saveRule(null) : setUnconfirmedDays(days)),
          }))}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
      {unconfirmedDays !== null && (
        <Dialog
          icon="timer-outline"
          tone="error"
          title={t('settings.cleanup.ruleTitle', { age: formatAge(unconfirmedDays) })}
          message={t('settings.cleanup.warning')}
          actions={[
            { variant: 'destructive', label: title, onPress: () => saveRule(unconfirmedDays) },
          ]}
          onClose={() => setUnconfirmedDays(null)}
        />
      )}
    </>
  );
}
