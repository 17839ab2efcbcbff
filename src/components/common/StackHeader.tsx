import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { HeaderPanel } from './HeaderPanel';
import { HeaderText } from './HeaderText';
import { IconButton } from './IconButton';
import { Row } from './Row';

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
          <HeaderText role="heading" variant="heading" isCentered numberOfLines={2}>
            {title}
          </HeaderText>
          {subtitle !== undefined && (
            <HeaderText isCentered numberOfLines={2}>
              {subtitle}
            </HeaderText>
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
