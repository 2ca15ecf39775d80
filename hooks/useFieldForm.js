import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isTransientError } from '../utils/errors.js';
import { useErrorMessage } from './useErrorMessage.js';

/**
 * Returns the state of a form with one text field. `submitForm()` passes the output of `schema`, whose messages are
 * translation keys, to `onSubmit`. `error` is the text of a validation issue, or of the rejection of `onSubmit`.
 */
export function useFieldForm({ schema, defaultValue = '', onSubmit }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [submitError, setSubmitError] = useState(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: defaultValue },
  });
  const { field, fieldState, formState } = useController({ control, name: 'text' });
  const { isSubmitting } = formState;

  function setValue(text) {
    setSubmitError(null);
    field.onChange(text);
  }

  function submitForm() {
    if (isSubmitting) return;
    setSubmitError(null);
    handleSubmit(({ text }) => onSubmit(text))().catch(setSubmitError);
  }

  return {
    value: field.value,
    setValue,
    submitForm,
    isSubmitting,
    error: fieldState.error ? t(fieldState.error.message) : submitError && getErrorMessage(submitError),
    canRetry: Boolean(submitError) && isTransientError(submitError),
  };
}
