import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsCurrentUser } from '../../hooks/account/session';
import { useNow } from '../../hooks/common/useNow';
import { useLatestReading } from '../../hooks/readings/queries';
import type { ReadingKind } from '../../services/schema.generated';
import { formatAge } from '../../utils/format/readings';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { FlagBadge } from './FlagBadge';
import { KIND_ICONS } from './readingAppearance';
import { ReadingValue } from './ReadingValue';

export function LatestReadingTile({ patientId, kind }: { patientId: string; kind: ReadingKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isOwner = useIsCurrentUser(patientId);
  const { query, reading } = useLatestReading(patientId, kind);
  const title = (
    <Row gap="xs">
      <Icon name={KIND_ICONS[kind]} size={16} color="accent" />
      <Text variant="label" color="secondaryText">
        {t(`readings.kinds.${kind}`)}
      </Text>
    </Row>
  );

  if (reading === undefined) {
    return (
      <Card
        style={styles.tile}
        onPress={isOwner ? () => navigation.navigate('ReadingForm', { kind }) : undefined}
      >
        {title}
        {query.isPending ? (
          <Spinner />
        ) : (
          <Text variant="heading" color="secondaryText">
            {t(query.isLoadingError ? 'readings.latest.unavailable' : 'readings.latest.none')}
          </Text>
        )}
        <Row>{isOwner && <Badge label={t('readings.latest.add')} tone="info" icon="add" />}</Row>
      </Card>
    );
  }
  return (
    <Card
      style={styles.tile}
      onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id, patientId })}
    >
      {title}
      <ReadingValue values={reading} />
      <Row isSpread canWrap gap="xs">
        <FlagBadge flag={reading.flag} />
        <Text variant="caption" color="secondaryText">
          {formatAge(reading.measured_at, now)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A tile whose content needs more than half of the row takes a row of its own.
  tile: {
    flexGrow: 1,
    minWidth: '44%',
    maxWidth: '100%',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
