import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExport } from '../../hooks/useExport';
import { useFormatters } from '../../hooks/useFormatters';
import { useSegmentsQuery } from '../../hooks/useSegmentsQuery';
import { useShareCreation } from '../../hooks/useShareCreation';
import type { ExportChoices, ExportScope } from '../../services/export/types';
import { hasVideo } from '../../utils/segmentStatus';
import { Card, ListRow, SectionLabel, SegmentedControl } from '../ui';
import { FileExportDialog } from './FileExportDialog';
import { RangeCard } from './RangeCard';
import { ShareLinkCard } from './ShareLinkCard';
import { VerdictPreview } from './VerdictPreview';

const SCOPES = ['segment', 'incident', 'trip'] as const;

interface ExportFormProps {
  choices: ExportChoices;
}

export function ExportForm({ choices }: ExportFormProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatBytes } = useFormatters();
  const [scope, setScope] = useState(choices.defaultScope);
  const range = choices.ranges[scope];
  const { summary, verdictQuery, fileExport, exportBundle, exportVideo } = useExport(range);
  const anchor = useSegmentsQuery((segments) => segments.getSegment(choices.anchorSegmentId));
  const shareCreation = useShareCreation(range, summary.notBackedUpSegmentIds);

  function changeScope(nextScope: ExportScope) {
    // A pending link would cover the previous range.
    if (nextScope !== scope) shareCreation.cancelUpload();
    setScope(nextScope);
  }

  return (
    <>
      <SegmentedControl
        label={t('export.scope.label')}
        options={SCOPES.map((value) => ({ value, label: t(`export.scope.${value}`) }))}
        value={scope}
        onChange={changeScope}
      />
      <RangeCard summary={summary} />
      <VerdictPreview
        query={verdictQuery}
        onOpenDetails={() => router.push({ pathname: '/verify', params: { tripId: range.tripId } })}
      />

      <SectionLabel>{t('export.link.section')}</SectionLabel>
      <ShareLinkCard summary={summary} shareCreation={shareCreation} />

      <SectionLabel>{t('export.file.section')}</SectionLabel>
      <Card variant="list">
        <ListRow
          icon="archive-outline"
          title={t('export.file.bundle')}
          description={
            summary.backupOnlyCount > 0
              ? t('export.file.download', { size: formatBytes(summary.backupOnlyBytes) })
              : t('export.file.bundleBody')
          }
          isDisabled={summary.videoCount === 0}
          onPress={exportBundle}
        />
        {anchor && hasVideo(anchor) && (
          <ListRow
            icon="film-outline"
            title={t('export.file.video')}
            description={t('export.file.videoBody', { number: anchor.index + 1 })}
            onPress={() => exportVideo(anchor.id)}
          />
        )}
      </Card>
      <Card variant="list">
        <ListRow icon="link" title={t('shares.title')} onPress={() => router.push('/shares')} />
      </Card>
      <FileExportDialog fileExport={fileExport} />
    </>
  );
}
