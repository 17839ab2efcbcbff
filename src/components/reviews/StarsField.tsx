import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { ControlledFieldProps } from '../forms/controlledField';
import { FieldError } from '../forms/FieldError';
import { STAR_VALUES } from './Stars';

/** The value is 0 until a star is chosen. */
export function StarsField<Fields extends FieldValues, Output>({
  control,
  name,
  label,
}: ControlledFieldProps<Fields, Output, number>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const stars: number = field.value;
  const errorMessage = fieldState.error?.message;

  return (
    <View style={styles.field}>
      <Text role="heading" variant="headline" isCentered>
        {label}
      </Text>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === stars}
            aria-label={t('appointments.rating.starCount', { count: value })}
            onPress={() => field.onChange(value)}
            style={styles.star}
          >
            {value <= stars ? (
              <Icon name="star" size={40} color="star" />
            ) : (
              <Icon name="star-outline" size={40} />
            )}
          </Touchable>
        ))}
      </Row>
      {errorMessage === undefined ? (
        <Text variant="label" color="secondaryText">
          {t('appointments.rating.starDescriptions', { returnObjects: true })[stars]}
        </Text>
      ) : (
        <FieldError message={errorMessage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs },
  star: { padding: spacing.xs },
});
