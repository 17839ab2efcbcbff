import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, spacing, tones, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 140;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'info', title, message, children }: EmptyStateProps) {
  const { color, backgroundColor } = tones[tone];

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg viewBox="0 0 140 140" style={StyleSheet.absoluteFill}>
          <Circle cx={70} cy={70} r={66} fill={backgroundColor} opacity={0.5} />
          <Circle cx={70} cy={70} r={47} fill={backgroundColor} />
          <Circle cx={121} cy={28} r={6} fill={colors[color]} opacity={0.25} />
          <Circle cx={13} cy={103} r={4} fill={colors[color]} opacity={0.25} />
        </Svg>
        <Icon name={icon} size={44} color={color} />
      </View>
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  title: { maxWidth: 316, alignSelf: 'center' },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
