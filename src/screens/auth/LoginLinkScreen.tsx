import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { colors, spacing } from '../../constants/theme';

/** Shows while the server verifies a login link. */
export function LoginLinkScreen() {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <ActivityIndicator size="large" color={colors.onPrimary} />
      <Text role="status" variant="heading" color="onPrimary">
        {t('auth.signingIn')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: colors.link,
  },
});
