import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createNameSchema } from '../../utils/validation';
import { ConfirmSheet, FormTextField } from '../common';

const schema = object({ name: createNameSchema() });

interface HomeNameSheetProps {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** The sheet closes when the promise resolves, and shows its `ApiError`. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Visible while mounted, so that each opening starts from `initialName`. */
export function HomeNameSheet({
  initialName = '',
  onSave,
  ...sheetProps
}: HomeNameSheetProps) {
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { name: initialName },
  });
  const submit = useFormSubmit(form, async ({ name }) => {
    await onSave(name);
    sheetProps.onClose();
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      visible
      error={form.formState.errors.root?.message}
      loading={form.formState.isSubmitting}
      disabled={!isOnline}
      onConfirm={submit}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="home-variant-outline"
        placeholder="For example, Lake cabin"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
