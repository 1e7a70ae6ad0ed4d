import { useLocalSearchParams } from 'expo-router';

import licences from '../../assets/licences.gen.json';
import { Screen, StackHeader, Text } from '../components/ui';
import { NotFoundScreen } from './NotFoundScreen';

export function LicenceScreen() {
  const { name } = useLocalSearchParams<{ name?: string }>();
  const licence = licences.packages.find((entry) => entry.name === name);
  if (!licence) return <NotFoundScreen />;

  return (
    <Screen header={<StackHeader title={licence.name} />}>
      <Text variant="label" color="secondaryText" locale="en" selectable>
        {licence.paragraphIndexes.map((index) => licences.paragraphs[index]).join('\n\n')}
      </Text>
    </Screen>
  );
}
