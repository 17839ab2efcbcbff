import { yupResolver } from '@hookform/resolvers/yup';
import { t as translate } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { WelcomeScrollView } from '../../components/auth/WelcomeScrollView';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/forms/TextField';
import { spacing } from '../../constants/theme';
import { useRequestLoginCode } from '../../hooks/account/session';
import { createSubmitHandler } from '../../hooks/common/forms';
import type { ScreenProps } from '../../navigation/types';

const schema = object({ email: string().trim().required(translate('auth.emailRequired')) });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const requestLoginCode = useRequestLoginCode();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '' } });

  const handleSubmit = createSubmitHandler(form, async ({ email }) => {
    await requestLoginCode.mutateAsync(email);
    navigation.navigate('LoginCode', { email });
  });

  return (
    <Screen>
      <WelcomeScrollView>
        <View style={styles.intro}>
          <Text role="heading" variant="headline">
            {t('auth.title')}
          </Text>
          <Text color="secondaryText">{t('auth.explanation')}</Text>
        </View>
        <TextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          icon="mail-outline"
          placeholder={t('auth.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={handleSubmit}
        />
        <Button
          label={t('auth.sendCode')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      </WelcomeScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm } });
