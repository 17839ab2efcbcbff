import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/session';
import { formatValueWithUnit } from '../../utils/readingFormat';
import { FLAG_THRESHOLDS, type Guidance } from '../../utils/readingRules';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

const PATIENT_STEPS = {
  low_glucose: ['takeSugar', 'recheckGlucose'],
  very_low_glucose: ['getHelp', 'takeSugar', 'recheckGlucose', 'contactDoctor'],
  very_high_bp: ['checkSymptoms', 'recheckPressure'],
} as const;

const RELATIVE_STEPS = {
  low_glucose: ['offerSugar', 'treatSevereLow'],
  very_low_glucose: ['offerSugar', 'treatSevereLow'],
  very_high_bp: ['checkTheirSymptoms', 'recheckTheirPressure'],
} as const;

interface GuidanceCardProps {
  guidance: Guidance;
  isForRelative?: boolean;
  /** Adds that relatives have not been alerted. */
  isUnsent?: boolean;
}

export function GuidanceCard({ guidance, isForRelative, isUnsent }: GuidanceCardProps) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const { color, backgroundColor } = tones[guidance === 'very_high_bp' ? 'danger' : 'violet'];
  const steps = (isForRelative ? RELATIVE_STEPS : PATIENT_STEPS)[guidance];
  const threshold = formatValueWithUnit({ glucose_mgdl: FLAG_THRESHOLDS.glucose.low }, units);

  return (
    <Card role="alert" style={[styles.card, { backgroundColor, borderColor: colors[color] }]}>
      <Row>
        <Icon name="warning" size={22} color={color} />
        <Text role="heading" variant="heading" color={color}>
          {t(`guidance.${guidance}.${isForRelative ? 'relativeTitle' : 'title'}`)}
        </Text>
      </Row>
      {steps.map((step, index) => (
        <Row key={step} style={styles.step}>
          <Text variant="item" color={color} isCentered style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text>{t(`guidance.steps.${step}`, { threshold })}</Text>
        </Row>
      ))}
      {isUnsent && (
        <Text variant="label" color={color}>
          {t('guidance.relativesNotTold')}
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
