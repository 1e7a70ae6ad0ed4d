import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '../components/account/SessionExpiredBanner';
import {
  Banner,
  Button,
  Card,
  InlineError,
  ListRow,
  Screen,
  StackHeader,
  Text,
  TextField,
} from '../components/ui';
import { useAccountDeletion } from '../hooks/useAccountDeletion';
import { useIsRecording } from '../hooks/useIsRecording';

const CONSEQUENCES = [
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'backup', icon: 'cloud-outline' },
  { name: 'shares', icon: 'link-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const deletion = useAccountDeletion();
  const isRecording = useIsRecording();

  return (
    <Screen header={<StackHeader title={t('deleteAccount.title')} />}>
      <SessionExpiredBanner />
      {deletion.isOffline && (
        <Banner tone="warning" icon="cloud-offline" message={t('deleteAccount.offline')} />
      )}
      <Text role="heading" variant="heading">
        {t('deleteAccount.heading')}
      </Text>
      <Text variant="label" color="secondaryText">
        {t('deleteAccount.message', { email: deletion.email })}
      </Text>
      <Card variant="list">
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="error"
            title={t(`deleteAccount.${name}Title`)}
            description={t(`deleteAccount.${name}Description`)}
          />
        ))}
      </Card>
      <Banner message={t('deleteAccount.exportFirst')} />
      {isRecording && <Banner tone="warning" message={t('deleteAccount.stopsRecording')} />}
      <TextField
        label={t('deleteAccount.confirmationLabel', { word: deletion.confirmationWord })}
        hint={deletion.needsPassword ? undefined : t('deleteAccount.googleNote')}
        value={deletion.typedWord}
        onChangeText={deletion.setTypedWord}
        autoCapitalize="characters"
        autoComplete="off"
        readOnly={deletion.isDeleting}
      />
      {deletion.needsPassword && (
        <TextField
          isPassword
          label={t('auth.password')}
          value={deletion.password}
          onChangeText={deletion.setPassword}
          errorMessage={deletion.passwordError}
          autoComplete="current-password"
          readOnly={deletion.isDeleting}
        />
      )}
      <InlineError message={deletion.errorMessage} />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t(deletion.isDeleting ? 'deleteAccount.deleting' : 'deleteAccount.submit')}
        isBusy={deletion.isDeleting}
        isDisabled={!deletion.canDelete}
        onPress={deletion.deleteAccount}
      />
    </Screen>
  );
}
