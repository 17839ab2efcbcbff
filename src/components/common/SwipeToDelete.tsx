import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radius, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  /** Names the button for screen readers. */
  label: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A ListGroup row that reveals a delete button when it is swiped to the left. */
export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();

  function handlePress(swipeable: SwipeableMethods) {
    swipeable.close();
    onDelete();
  }

  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable aria-label={label} onPress={() => handlePress(swipeable)} style={styles.button}>
          <Icon name="trash-outline" color="onPrimary" />
          <Text variant="badge" color="onPrimary">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.lg, borderRadius: radius.card },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.control,
    backgroundColor: colors.danger,
  },
});
