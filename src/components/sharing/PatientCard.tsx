import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/account/session';
import type { PatientOverview, Reading, ReadingKind } from '../../services/schema.generated';
import { formatPatientFacts } from '../../utils/format/appointments';
import { formatClinicDateTime } from '../../utils/format/dates';
import { formatAge, formatValue, formatValueWithUnit } from '../../utils/format/readings';
import { ParticipantRow } from '../appointments/ParticipantRow';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { FlaggedValue } from '../readings/FlaggedValue';
import { FLAG_APPEARANCE, KIND_ICONS } from '../readings/readingAppearance';

interface PatientCardProps {
  patient: PatientOverview;
  now: number;
}

function AlertBanner({ reading, now }: { reading: Reading; now: number }) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const { tone, icon } = FLAG_APPEARANCE[reading.flag];
  const title = t('sharing.patients.alert', {
    flag: t(`readings.flags.${reading.flag}`),
    value: formatValueWithUnit(reading, units),
    age: formatAge(reading.measured_at, now),
  });
  return <Banner tone={tone} icon={icon} title={title} />;
}

function KindSummary({ patient, kind, now }: PatientCardProps & { kind: ReadingKind }) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const reading = patient.latest_readings[kind];
  const average = patient.averages[kind];

  if (reading === null) {
    return <IconText icon={KIND_ICONS[kind]}>{t(`readings.history.empty.${kind}`)}</IconText>;
  }
  const details = [
    formatAge(reading.measured_at, now),
    average && t('sharing.patients.weekAverage', { value: formatValue(average, units) }),
  ];
  return (
    <Row gap="md" style={styles.summary}>
      <Icon name={KIND_ICONS[kind]} color="accent" />
      <View style={styles.values}>
        <FlaggedValue values={reading} />
        <Text variant="caption" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Row>
  );
}

export function PatientCard({ patient, now }: PatientCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('SharedPatient', { patientId: patient.id })}>
      <ParticipantRow
        participant={patient}
        details={formatPatientFacts(patient, patient.conditions)}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
      <View style={styles.rows}>
        {patient.alert_reading && <AlertBanner reading={patient.alert_reading} now={now} />}
        {patient.kinds.map((kind) => (
          <KindSummary key={kind} patient={patient} kind={kind} now={now} />
        ))}
        {patient.upcoming_appointments.map(({ id, starts_at, time_zone }) => (
          <IconText key={id} icon="calendar-clear-outline" color="link">
            {t('sharing.patients.appointment', {
              time: formatClinicDateTime(starts_at, time_zone),
            })}
          </IconText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  summary: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  values: { flex: 1, gap: 2 },
});
