import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SyncSummary } from '../../bluetooth/types';
import { colors, radius, spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/account/session';
import { formatSkippedRecords } from '../../utils/format/devices';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

const PAGE_SIZE = 8;

export function SkippedRecords({ summary }: { summary: SyncSummary }) {
  const { t } = useTranslation();
  const lines = formatSkippedRecords(summary, useCurrentUser().units);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <View style={styles.list}>
      <Text variant="label">{t('devices.result.skippedTitle')}</Text>
      {lines.slice(0, visibleCount).map((line, index) => (
        <Text key={index} variant="caption" color="secondaryText">
          {line}
        </Text>
      ))}
      {lines.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          variant="link"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});
