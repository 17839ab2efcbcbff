import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../constants/theme';
import type { Averages } from '../../services/schema.generated';
import { getKind } from '../../utils/format/readings';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FlaggedValue } from '../readings/FlaggedValue';

/** A patient's 30-day averages, as a button that opens the readings. */
export function AppointmentAverages({
  patientId,
  averages,
}: {
  patientId: string;
  averages: Averages;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const values = [averages.glucose, averages.bp].filter((average) => average !== null);

  return (
    <Touchable
      accessibilityHint={t('sharing.view.open')}
      onPress={() => navigation.navigate('SharedPatient', { patientId })}
      style={styles.panel}
    >
      <Row isSpread>
        <Text variant="label" color="link">
          {t(values.length > 0 ? 'sharing.appointment.averages' : 'sharing.appointment.noAverages')}
        </Text>
        <Icon name="chevron-forward" size={16} color="link" />
      </Row>
      {values.map((average) => (
        <FlaggedValue key={getKind(average)} values={average} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});
