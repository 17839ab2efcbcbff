import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoleCard } from '../../components/auth/RoleCard';
import { Button } from '../../components/common/Button';
import { HeaderPanel } from '../../components/common/HeaderPanel';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Text } from '../../components/common/Text';
import { spacing } from '../../constants/theme';
import { useCurrentUser, useSignOut } from '../../hooks/account/session';
import type { ScreenProps } from '../../navigation/types';

export function RoleChoiceScreen({ navigation }: ScreenProps<'RoleChoice'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <Screen
      header={
        <HeaderPanel style={styles.header}>
          <Text role="heading" variant="title" color="onPrimary" style={styles.title}>
            {t('auth.role.title')}
          </Text>
          <Text color="onPrimary">{t('auth.role.question')}</Text>
        </HeaderPanel>
      }
    >
      <ScrollContent>
        {user.role === null && (
          <RoleCard role="patient" onPress={() => navigation.navigate('PatientSetup')} />
        )}
        <RoleCard role="doctor" onPress={() => navigation.navigate('DoctorSetup')} />
        <View style={styles.account}>
          <Text variant="caption" color="secondaryText" isCentered>
            {t('auth.role.signedInAs', { email: user.email })}
          </Text>
          <Button label={t('auth.role.useAnotherEmail')} variant="link" onPress={signOut.mutate} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  title: { marginTop: spacing.xl },
  account: { marginTop: 'auto' },
});
