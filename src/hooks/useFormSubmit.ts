import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { showSaveFailure } from '../components/forms/showSaveFailure';
import { ApiError } from '../networking/ApiError';

function showServerError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: ApiError,
): void {
  const fieldErrors = Object.entries(error.fieldErrors).filter(
    ([name]) => name in form.getValues(),
  );
  fieldErrors.forEach(([name, message], index) =>
    form.setError(
      name as FieldPath<Values>,
      { message },
      { shouldFocus: index === 0 },
    ),
  );
  if (fieldErrors.length === 0) {
    form.setError('root', { message: error.message });
  }
}

/**
 * Returns the form's submit handler, which runs once at a time. An `ApiError`
 * from `saveValues` is set on the fields that it names, or else on `root`. If
 * the form has closed by then, it becomes a toast.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const isSubmitting = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const submit = form.handleSubmit(async values => {
    try {
      await saveValues(values);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (isMounted.current) {
        showServerError(form, error);
      } else {
        showSaveFailure(error);
      }
    }
  });

  return async () => {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    await submit().finally(() => {
      isSubmitting.current = false;
    });
  };
}
