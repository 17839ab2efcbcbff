import { StyleSheet } from 'react-native';
import { colors, tones, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

interface GuidanceStepsProps {
  tone: Tone;
  title: string;
  steps: string[];
  footnote?: string;
}

export function GuidanceSteps({ tone, title, steps, footnote }: GuidanceStepsProps) {
  const { color, backgroundColor } = tones[tone];
  useAnnouncement(title);

  return (
    <Card role="alert" style={[styles.card, { backgroundColor, borderColor: colors[color] }]}>
      <Row>
        <Icon name="warning" size={22} color={color} />
        <Text role="heading" variant="heading" color={color}>
          {title}
        </Text>
      </Row>
      {steps.map((step, index) => (
        <Row key={step} style={styles.step}>
          <Text variant="item" color={color} isCentered style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text>{step}</Text>
        </Row>
      ))}
      {footnote !== undefined && (
        <Text variant="label" color={color}>
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  step: { alignItems: 'flex-start' },
  stepNumber: { flexShrink: 0, minWidth: 22 },
});
