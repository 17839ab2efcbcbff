import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUndoImport } from '../../hooks/imports';
import type { Import } from '../../services/schema.generated';
import { formatDateTime } from '../../utils/dateFormat';
import { formatImportDates, formatReadingCount } from '../../utils/importFormat';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function EarlierImportCard({ item }: { item: Import }) {
  const { t } = useTranslation();
  const { requestUndo, isPending } = useUndoImport(item.id, item.created_count);
  const name = item.file_name ?? t('imports.history.unnamedFile');

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text" />
        <View style={styles.texts}>
          <Text variant="item">{name}</Text>
          <Text variant="caption" color="secondaryText">
            {t('imports.history.time', { time: formatDateTime(item.created_at) })}
          </Text>
        </View>
      </Row>
      <IconText icon="pulse">
        {`${formatReadingCount(item.created_count)} · ${formatImportDates(item)}`}
      </IconText>
      <Button
        label={t('imports.undo.action')}
        accessibilityLabel={t('imports.undo.label', { name })}
        icon="arrow-undo-outline"
        variant="outlined"
        isCompact
        isLoading={isPending}
        onPress={requestUndo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
