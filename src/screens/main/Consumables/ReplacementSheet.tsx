import { ConfirmSheet, showToast } from '../../../components/common';
import { useMarkReplaced } from '../../../hooks/useConsumables';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Consumable } from '../../../types/api';
import { formatPercent } from '../../../utils/numbers';

export interface ConsumableSheetProps {
  consumable: Consumable;
  onClose: () => void;
}

export function ReplacementSheet({
  consumable,
  onClose,
}: ConsumableSheetProps) {
  const isOnline = useIsOnline();
  const replacement = useMarkReplaced(consumable.id);

  const handleSuccess = () => {
    onClose();
    showToast({ title: `${consumable.type} marked as replaced` });
  };

  return (
    <ConfirmSheet
      visible
      title={`Replaced the ${consumable.type}?`}
      message={`It goes back to ${formatPercent(100)}, with today as its installation date. This can’t be undone.`}
      confirmLabel="Yes, it’s replaced"
      loading={replacement.isPending}
      disabled={!isOnline}
      error={replacement.error?.message}
      onConfirm={() =>
        replacement.mutate(undefined, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    />
  );
}
