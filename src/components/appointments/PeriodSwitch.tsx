import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { SegmentedControl } from '../common/SegmentedControl';

const LIST_PERIODS = ['upcoming', 'past'] as const;

export type ListPeriod = (typeof LIST_PERIODS)[number];

interface PeriodSwitchProps {
  period: ListPeriod;
  onChange: (period: ListPeriod) => void;
}

export function PeriodSwitch({ period, onChange }: PeriodSwitchProps) {
  const { t } = useTranslation();
  const options = LIST_PERIODS.map((value) => ({
    value,
    label: t(`appointments.periods.${value}`),
  }));

  return (
    <View style={styles.container}>
      <SegmentedControl options={options} value={period} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.lg, paddingBottom: 0 } });
