import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Notice } from '../common';

interface FormFooterProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label?: string;
  onSubmit: () => Promise<void>;
}

/** The form's `root` error and its submit button, which is disabled offline. */
export function FormFooter<Values extends FieldValues, Output>({
  control,
  label = 'Save',
  onSubmit,
}: FormFooterProps<Values, Output>) {
  const isOnline = useIsOnline();
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <Notice message={errors.root?.message} />
      <Button
        label={label}
        loading={isSubmitting}
        disabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
