import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { shadows, spacing } from '../../constants/theme';
import type { ToastContent } from '../../utils/toast';
import { Button } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

const ICONS = {
  success: 'checkmark-circle',
  info: 'notifications',
  danger: 'alert-circle',
} as const;

function ToastCard({ tone, title, message, action }: ToastContent) {
  const { t } = useTranslation();

  function handleAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Card role="alert" style={styles.card}>
      <Row gap="md">
        <IconTile icon={ICONS[tone]} tone={tone} />
        <View style={styles.texts}>
          <Text variant="item">{title}</Text>
          {message !== undefined && <Text color="secondaryText">{message}</Text>}
        </View>
        <IconButton icon="close" label={t('common.dismiss')} onPress={() => Toast.hide()} />
      </Row>
      {action && <Button label={action.label} variant="tinted" isCompact onPress={handleAction} />}
    </Card>
  );
}

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  card: ({ isVisible, props }: ToastConfigParams<{ content: ToastContent }>) =>
    isVisible && <ToastCard {...props.content} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="card" topOffset={insets.top + spacing.xs} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});
