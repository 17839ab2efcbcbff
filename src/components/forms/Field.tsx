import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';
import { FieldError } from './FieldError';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldProps extends FieldLabelProps {
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, isOptional, error, children }: FieldProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="caption" color="secondaryText">{` ${t('common.optional')}`}</Text>
        )}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
