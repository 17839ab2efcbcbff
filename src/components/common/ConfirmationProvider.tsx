import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radius, spacing } from '../../constants/theme';
import { ConfirmationContext, type Confirmation } from '../../contexts/ConfirmationContext';
import { Button } from './Button';
import { Text } from './Text';

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<OpenConfirmation>();

  const requestConfirmation = useCallback((request: Confirmation) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setConfirmation({ ...request, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmation(undefined);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={confirmation !== undefined} style={styles.app}>
        {children}
      </View>
      {confirmation && (
        <Portal>
          <Dialog visible onDismiss={() => closeDialog(false)} style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.content}>
              <Text role="heading" variant="headline">
                {confirmation.title}
              </Text>
              <Text color="secondaryText" style={styles.message}>
                {confirmation.message}
              </Text>
              <Button
                label={confirmation.confirmLabel}
                variant={confirmation.isDestructive ? 'danger' : 'primary'}
                onPress={() => closeDialog(true)}
              />
              <Button
                label={confirmation.cancelLabel ?? t('common.cancel')}
                variant="outlined"
                onPress={() => closeDialog(false)}
              />
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  dialog: { maxHeight: '90%', borderRadius: radius.sheet },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  message: { marginBottom: spacing.md },
});
