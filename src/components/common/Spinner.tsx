import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ViewProps } from 'react-native';
import { colors } from '../../constants/theme';

export function Spinner({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={style} />
  );
}
