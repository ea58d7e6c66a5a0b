import { useForm } from 'react-hook-form';

import {
  ConfirmSheet,
  FormTextField,
  showToast,
} from '../../../components/common';
import { useUpdateBuyUrl } from '../../../hooks/useConsumables';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ConsumableSheetProps } from './ReplacementSheet';

/** The server normalizes and validates the address, so the form has no schema. */
export function BuyUrlSheet({ consumable, onClose }: ConsumableSheetProps) {
  const isOnline = useIsOnline();
  const update = useUpdateBuyUrl(consumable.id);
  const form = useForm({ defaultValues: { buyUrl: consumable.buyUrl ?? '' } });

  const submit = useFormSubmit(form, async ({ buyUrl }) => {
    await update.mutateAsync(buyUrl);
    onClose();
    showToast({ title: 'Shop address saved' });
  });

  return (
    <ConfirmSheet
      visible
      title="Where to buy"
      message={`Buy opens this page for the ${consumable.type}.`}
      confirmLabel="Save"
      loading={form.formState.isSubmitting}
      disabled={!isOnline}
      error={form.formState.errors.root?.message}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="buyUrl"
        label="Shop address"
        icon="link-variant"
        placeholder="https://"
        hint="Leave it empty to use the address from the device’s maker."
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
