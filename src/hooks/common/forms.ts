import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { ApiError } from '../../services/ApiError';
import { showErrorToast } from '../../utils/toast';

/**
 * Returns a handler that validates `form` and calls `saveValues`. The server's field errors appear
 * beside their fields, and any other failure as a toast. The typed values stay in the form.
 */
export function createSubmitHandler<Fields extends FieldValues, Values>(
  form: UseFormReturn<Fields, unknown, Values>,
  saveValues: (values: Values) => Promise<unknown>,
): () => Promise<void> {
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await saveValues(values);
    } catch (error) {
      const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of fieldErrors) {
        form.setError(name as Path<Fields>, { message }, { shouldFocus: true });
      }
      if (fieldErrors.length === 0) {
        showErrorToast(error);
      }
    }
  });
  return () => submitForm();
}

/** Asks before the user leaves a changed form. A submit handler can leave without the question. */
export function useDiscardPrompt<Fields extends FieldValues, Values>(
  form: UseFormReturn<Fields, unknown, Values>,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    void requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}

/** After a submit, validates all fields on each change, for rules that involve several fields. */
export function useCrossFieldValidation<Fields extends FieldValues, Values>(
  form: UseFormReturn<Fields, unknown, Values>,
): void {
  const { watch, trigger, control } = form;
  const { isSubmitted } = useFormState({ control });

  useEffect(() => {
    const subscription = watch((_values, { type }) => {
      if (isSubmitted && type === 'change') {
        void trigger();
      }
    });
    return () => subscription.unsubscribe();
  }, [watch, trigger, isSubmitted]);
}
