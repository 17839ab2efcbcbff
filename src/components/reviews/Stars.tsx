import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../utils/format/numbers';
import { Icon, type IconName } from '../common/Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(fill: number): IconName {
  if (fill >= 0.75) {
    return 'star';
  }
  return fill >= 0.25 ? 'star-half' : 'star-outline';
}

export function Stars({ value }: { value: number }) {
  const { t } = useTranslation();
  const stars = formatNumber(value, Number.isInteger(value) ? 0 : 1);

  return (
    <View
      accessible
      role="img"
      aria-label={t('doctor.starsOutOfFive', { stars })}
      style={styles.row}
    >
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(value - starValue + 1)} size={16} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
