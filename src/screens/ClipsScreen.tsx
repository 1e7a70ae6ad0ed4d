import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipList } from '../components/clips/ClipList';
import { ClipOverlays } from '../components/clips/ClipOverlays';
import { ClipsEmptyState } from '../components/clips/ClipsEmptyState';
import { StorageUsageLabel } from '../components/clips/StorageUsageLabel';
import { Banner, Screen, SegmentedControl, TabHeader } from '../components/ui';
import { useClipList } from '../hooks/useClipList';
import { useClipMenu } from '../hooks/useClipMenu';
import { spacing } from '../theme';

const FILTERS = ['all', 'protected', 'notUploaded'] as const;

export function ClipsScreen() {
  const { t } = useTranslation();
  const { filter, items, hasTrips, refresh, selectFilter, setTripExpanded, loadNextPage } =
    useClipList();
  const menu = useClipMenu();
  const failure = menu.errorMessage ? menu : refresh;

  const header = (
    <>
      <TabHeader title={t('clips.title')} accessory={hasTrips && <StorageUsageLabel />} />
      {hasTrips && (
        <View style={styles.controls}>
          <SegmentedControl
            label={t('clips.filter.label')}
            options={FILTERS.map((value) => ({ value, label: t(`clips.filter.${value}`) }))}
            value={filter}
            onChange={selectFilter}
          />
          {failure.errorMessage && (
            <Banner tone="error" message={failure.errorMessage} onDismiss={failure.clearError} />
          )}
        </View>
      )}
    </>
  );

  return (
    <>
      <Screen header={header} isScrollable={items.length === 0}>
        {items.length === 0 ? (
          <ClipsEmptyState
            filter={hasTrips ? filter : 'all'}
            onShowAll={() => selectFilter('all')}
          />
        ) : (
          <ClipList
            key={filter}
            items={items}
            isRefreshing={refresh.isBusy}
            onRefresh={refresh.run}
            onSetTripExpanded={setTripExpanded}
            onOpenMenu={menu.openMenu}
            onUploadNow={menu.openUploadDialog}
            onEndReached={loadNextPage}
          />
        )}
      </Screen>
      <ClipOverlays menu={menu} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.ms },
});
