import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createSubmitHandler, useDiscardPrompt } from '../../hooks/common/forms';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { StackHeader } from '../common/StackHeader';
import { Text } from '../common/Text';

interface FormScreenProps<Fields extends FieldValues, Values> {
  title: string;
  form: UseFormReturn<Fields, unknown, Values>;
  submitLabel: string;
  /** Saves and navigates away. When it throws, the form stays open and shows the error. */
  onSubmit: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

export function FormScreen<Fields extends FieldValues, Values>(
  props: FormScreenProps<Fields, Values>,
) {
  const { title, form, submitLabel, onSubmit, children } = props;
  const { t } = useTranslation();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  useDiscardPrompt(form);

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          {/* The invalid field may be scrolled out of view. */}
          {Object.keys(errors).length > 0 && (
            <Text variant="caption" color="danger" isCentered>
              {t('common.checkFields')}
            </Text>
          )}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={createSubmitHandler(form, onSubmit)}
          />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
