import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius } from '../../constants/theme';
import { formatNumber } from '../../utils/format/numbers';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';

interface ImportProgressProps {
  title: string;
  fileName: string;
  uploadedFraction: number;
}

export function ImportProgress({ title, fileName, uploadedFraction }: ImportProgressProps) {
  const { t } = useTranslation();
  // The server reports no progress while it processes the file.
  const isUploading = uploadedFraction > 0 && uploadedFraction < 1;
  const percent = formatNumber(uploadedFraction * 100);

  return (
    <EmptyState icon="cloud-upload-outline" title={title} message={t('imports.progress.hint')}>
      <View>
        <ProgressBar
          aria-label={title}
          indeterminate={!isUploading}
          progress={uploadedFraction}
          style={styles.bar}
        />
      </View>
      <Text variant="caption" color="secondaryText" isCentered>
        {isUploading ? t('imports.progress.uploading', { percent }) : fileName}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
