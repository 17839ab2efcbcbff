import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/account/session';
import type { ReadingStatistics, TrendRange } from '../../services/schema.generated';
import { formatContext, formatReadingDateTime, formatValue } from '../../utils/format/readings';
import { formatBucketDates } from '../../utils/format/trends';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { FlagBadge } from '../readings/FlagBadge';
import { ReadingValue } from '../readings/ReadingValue';
import { getItemValues, isBucket, type TrendItem } from './chartData';

interface ChartReadoutProps {
  statistics: ReadingStatistics;
  range: TrendRange;
  isOwner: boolean;
  selectedItem?: TrendItem;
  onClear: () => void;
}

/** The average of the range, or the values of the item that the user touched. */
export function ChartReadout({
  statistics,
  range,
  isOwner,
  selectedItem,
  onClear,
}: ChartReadoutProps) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const values = selectedItem ? getItemValues(selectedItem) : statistics.mean;

  function getTexts(): [title: string, detail: string] {
    if (selectedItem === undefined) {
      return [t('trends.average', { period: t(`trends.periods.${range}`) }), t('trends.touchHint')];
    }
    if (isBucket(selectedItem)) {
      const extremes = {
        min: formatValue(selectedItem.min, units),
        max: formatValue(selectedItem.max, units),
      };
      return [
        t('trends.average', { period: formatBucketDates(selectedItem) }),
        t('trends.extremes', extremes),
      ];
    }
    return [
      formatReadingDateTime(selectedItem, isOwner),
      formatContext(selectedItem) ?? t('trends.singleReading'),
    ];
  }

  const [title, detail] = getTexts();

  return (
    <Row>
      <View style={styles.texts}>
        <Text variant="label" color="secondaryText">
          {title}
        </Text>
        <Row canWrap>
          <ReadingValue values={values} />
          <FlagBadge flag={values.flag} />
        </Row>
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
      {selectedItem && (
        <IconButton icon="close-circle" label={t('trends.showAverage')} onPress={onClear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
