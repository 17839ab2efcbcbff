import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { formatDate } from '../../utils/format/dates';
import { countDaysFromToday, type LocalDate } from '../../utils/localTime';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Days that stay visible before the initially selected one. */
const LEADING_DAY_COUNT = 2;

interface DayStripProps {
  days: { date: LocalDate; caption: string }[];
  selectedDate: LocalDate;
  timeZone: string;
  onSelect: (date: LocalDate) => void;
}

/** A row of day tiles that scrolls to the edges of a parent with the standard padding. */
export function DayStrip({ days, selectedDate, timeZone, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToTile({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const x = layout.x - spacing.lg - LEADING_DAY_COUNT * (layout.width + spacing.sm);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map(({ date, caption }) => {
        const isSelected = date === selectedDate;
        const captionColor = isSelected ? 'onPrimary' : 'secondaryText';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(date, 'long')}, ${caption}`}
            onPress={() => onSelect(date)}
            onLayout={(event) => isSelected && scrollToTile(event)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Text variant="caption" color={captionColor}>
              {countDaysFromToday(date, timeZone) === 0
                ? t('common.today')
                : formatDate(date, 'weekday')}
            </Text>
            <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
              {formatDate(date, 'day')}
            </Text>
            <Text variant="caption" color={captionColor}>
              {caption}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    minWidth: 66,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
