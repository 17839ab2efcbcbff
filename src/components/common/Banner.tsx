import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, tones, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, onPress }: BannerProps) {
  const { color, backgroundColor } = tones[tone];
  const content = (
    <Row gap="md" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={color} />}
    </Row>
  );

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
