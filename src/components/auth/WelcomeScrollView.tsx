import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../../constants/theme';
import { HeaderPanel } from '../common/HeaderPanel';
import { Icon } from '../common/Icon';
import { Logo } from '../common/Logo';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

const BENEFITS = [
  { name: 'booking', icon: 'calendar-clear-outline' },
  { name: 'devices', icon: 'bluetooth' },
  { name: 'sharing', icon: 'people-outline' },
] as const;

/** The welcome panel, followed by a form that scrolls into view when the keyboard opens. */
export function WelcomeScrollView({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const previousHeightRef = useRef(0);

  function handleHeightChange(height: number) {
    if (height < previousHeightRef.current) {
      scrollViewRef.current?.scrollToEnd();
    }
    previousHeightRef.current = height;
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => handleHeightChange(event.nativeEvent.layout.height)}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <HeaderPanel style={styles.panel}>
          <View style={styles.logo}>
            <Logo size={46} />
          </View>
          <Text variant="value" color="onPrimary">
            {t('auth.appName')}
          </Text>
          <Text color="onPrimary" style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
          {BENEFITS.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <Icon name={icon} color="onPrimary" />
              <Text color="onPrimary">{t(`auth.benefits.${name}`)}</Text>
            </Row>
          ))}
        </HeaderPanel>
        <View style={styles.form}>{children}</View>
      </ScrollView>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10, paddingHorizontal: spacing.xl, paddingBottom: 32 },
  logo: {
    alignSelf: 'flex-start',
    marginTop: spacing.xl,
    marginBottom: spacing.sm,
    padding: 9,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tagline: { marginBottom: spacing.md, fontSize: 17, lineHeight: 24 },
  form: { gap: spacing.lg, padding: spacing.xl },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.link,
  },
});
