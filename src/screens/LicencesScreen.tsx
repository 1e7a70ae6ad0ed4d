import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import licences from '../../assets/licences.gen.json';
import { Dialog, Divider, ListRow, Screen, StackHeader, Text } from '../components/ui';
import { spacing } from '../theme';

type LicensedPackage = (typeof licences.packages)[number];

export function LicencesScreen() {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('about.licences')} />}>
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow title={item.name} onPress={() => setOpenPackage(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="label" color="secondaryText" style={styles.introduction}>
            {t('about.licencesIntro')}
          </Text>
        }
        contentContainerStyle={styles.list}
      />
      {openPackage && (
        <Dialog
          isVisible
          title={openPackage.name}
          message={openPackage.paragraphIndexes
            .map((index) => licences.paragraphs[index])
            .join('\n\n')}
          closeLabel={t('common.close')}
          onClose={() => setOpenPackage(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs },
  introduction: { paddingHorizontal: spacing.ms, paddingBottom: spacing.sm },
});
