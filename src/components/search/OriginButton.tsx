import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatPlace, type Place } from '../../utils/place';
import { HeaderText } from '../common/HeaderText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

export function OriginButton({ origin, onPress }: { origin?: Place; onPress: () => void }) {
  const { t } = useTranslation();
  const place = origin ? formatPlace(origin) : t('search.anywhere');

  return (
    <Touchable
      aria-label={t('search.changeOrigin', { place })}
      onPress={onPress}
      style={styles.button}
    >
      <Row gap="xs">
        <Icon name="location" size={16} color="onPrimary" />
        <HeaderText numberOfLines={1}>{place}</HeaderText>
        <Icon name="chevron-down" size={16} color="onPrimary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A full-size touch target that takes the space of one line of text.
  button: { zIndex: 1, paddingVertical: spacing.md, marginVertical: -spacing.md },
});
