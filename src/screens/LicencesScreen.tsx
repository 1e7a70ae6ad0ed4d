import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import licences from '../../assets/licences.gen.json';
import { Divider, ListRow, Screen, StackHeader, Text } from '../components/ui';
import { spacing } from '../theme';

export function LicencesScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('about.licences')} />}>
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            onPress={() => router.push({ pathname: '/licence', params: { name: item.name } })}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="label" color="secondaryText" style={styles.introduction}>
            {t('about.licencesIntro')}
          </Text>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs },
  introduction: { paddingHorizontal: spacing.ms, paddingBottom: spacing.sm },
});
