import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, SegmentedControl, StackHeader } from '../components/ui';
import { ReportActions } from '../components/verify/ReportActions';
import { ReportList } from '../components/verify/ReportList';
import { VerifyStatus } from '../components/verify/VerifyStatus';
import { useVerification, type VerifyTarget } from '../hooks/useVerification';
import { spacing } from '../theme';

const SCOPE_NAMES = ['segment', 'trip'] as const;

export function VerifyScreen() {
  const { t } = useTranslation();
  const target = useLocalSearchParams<VerifyTarget>();
  const { query, scopeName, setScopeName } = useVerification(target);
  const report = query.result;
  const spansTrips = !target.segmentId && !target.tripId;

  const header = (
    <>
      <StackHeader
        title={t('verify.title')}
        subtitle={spansTrips ? t('verify.allRecordings') : undefined}
        accessory={
          report && <IconButton icon="refresh" label={t('verify.again')} onPress={query.restart} />
        }
      />
      {target.segmentId !== undefined && (
        <View style={styles.scope}>
          <SegmentedControl
            label={t('verify.scope.label')}
            options={SCOPE_NAMES.map((value) => ({ value, label: t(`verify.scope.${value}`) }))}
            value={scopeName}
            onChange={setScopeName}
          />
        </View>
      )}
    </>
  );

  if (!report) {
    return (
      <Screen header={header}>
        <VerifyStatus query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <ReportActions
          report={report}
          exportTarget={spansTrips ? null : target}
          onRestored={query.restart}
        />
      }
    >
      <ReportList report={report} spansTrips={spansTrips} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
