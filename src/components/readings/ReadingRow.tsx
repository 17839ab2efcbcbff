import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCurrentUser, useIsCurrentUser } from '../../hooks/account/session';
import { useQueueEntries } from '../../hooks/readings/uploadQueue';
import type { Reading } from '../../services/schema.generated';
import {
  formatContext,
  formatReadingDateTime,
  formatReadingTime,
  formatValueWithUnit,
} from '../../utils/format/readings';
import { Icon } from '../common/Icon';
import { IconText } from '../common/IconText';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FlaggedValue } from './FlaggedValue';
import { KIND_ICONS } from './readingAppearance';

interface ReadingRowProps {
  patientId: string;
  reading: Reading;
  hasDate?: boolean;
}

export function ReadingRow({ patientId, reading, hasDate }: ReadingRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useCurrentUser();
  const isOwner = useIsCurrentUser(patientId);
  const entry = useQueueEntries(patientId).get(reading.id);
  const isRejected = entry?.rejection !== undefined;
  const { kind, flag, note } = reading;

  const details = [
    (hasDate ? formatReadingDateTime : formatReadingTime)(reading, isOwner),
    formatContext(reading),
  ].filter(Boolean);
  const uploadStatus =
    entry && t(isRejected ? 'readings.upload.rejected' : 'readings.upload.waiting');
  const label = [
    t(`readings.kinds.${kind}`),
    formatValueWithUnit(reading, units),
    t(`readings.flags.${flag}`),
    ...details,
    uploadStatus,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id, patientId })}
      style={styles.row}
    >
      <IconTile icon={KIND_ICONS[kind]} />
      <View style={styles.content}>
        <FlaggedValue values={reading} />
        <Row gap="xs">
          <Text variant="caption" color="secondaryText">
            {details.join(' · ')}
          </Text>
          {note !== null && <Icon name="document-text-outline" size={14} />}
        </Row>
        {uploadStatus && (
          <IconText
            icon={isRejected ? 'alert-circle' : 'cloud-upload-outline'}
            color={isRejected ? 'danger' : 'warning'}
          >
            {uploadStatus}
          </IconText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: 2 },
});
