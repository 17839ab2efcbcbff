import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { HeaderPanel } from './HeaderPanel';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** An IconButton at the trailing edge. */
  action?: ReactNode;
}

/** The header of a pushed screen: a back button and a centred title. */
export function StackHeader({ title, subtitle, action }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderPanel>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          isInHeader
        />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" color="onPrimary" isCentered numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text color="onPrimary" isCentered numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </Row>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
