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
  /** An IconButton at the trailing edge. */
  action?: ReactNode;
}

/** The header of a pushed screen: a back button and a centred title. */
export function StackHeader({ title, action }: StackHeaderProps) {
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
        <Text
          role="heading"
          variant="heading"
          color="onPrimary"
          isCentered
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </Row>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
