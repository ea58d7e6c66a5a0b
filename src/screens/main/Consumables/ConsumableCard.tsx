import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  CircleButton,
  ProgressRing,
  Row,
  Stack,
  Typography,
} from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';
import type { Consumable } from '../../../types/api';
import { formatDate } from '../../../utils/dates';
import { BuyButton } from './BuyButton';
import { BuyUrlSheet } from './BuyUrlSheet';
import {
  describeRemainingLife,
  getConsumableTone,
} from './consumablePresentation';
import { ReplacementSheet } from './ReplacementSheet';

interface ConsumableCardProps {
  consumable: Consumable;
  isOwner: boolean;
}

export function ConsumableCard({ consumable, isOwner }: ConsumableCardProps) {
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'replacement' | 'buyUrl'>();
  const sheetProps = { consumable, onClose: () => setOpenSheet(undefined) };
  const { type, buyUrl, low } = consumable;

  return (
    <Card testID="consumable">
      <Row>
        <ProgressRing
          label={`${type} remaining`}
          percent={consumable.remainingPercent}
          tone={getConsumableTone(consumable)}
        />
        <Stack grow gap="none">
          <Row gap="none" justify="space-between">
            <Typography role="heading" variant="section">
              {type}
            </Typography>
            {isOwner && buyUrl !== null && (
              <CircleButton
                variant="plain"
                icon="pencil-outline"
                label={`Change the shop address for ${type}`}
                disabled={!isOnline}
                onPress={() => setOpenSheet('buyUrl')}
                style={styles.editButton}
              />
            )}
          </Row>
          <Typography variant="label" color={low ? 'poor' : 'primary'}>
            {describeRemainingLife(consumable)}
          </Typography>
          <Typography variant="caption" color="secondary">
            Installed {formatDate(consumable.installedAt)}
          </Typography>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        <BuyButton grow consumable={consumable} />
        {isOwner && buyUrl === null && (
          <Button
            compact
            grow
            variant="secondary"
            label="Add shop"
            spokenLabel={`Add a shop for ${type}`}
            disabled={!isOnline}
            onPress={() => setOpenSheet('buyUrl')}
          />
        )}
        <Button
          compact
          grow
          variant="secondary"
          label="Mark replaced"
          disabled={!isOnline}
          onPress={() => setOpenSheet('replacement')}
        />
      </Row>
      {openSheet === 'replacement' && <ReplacementSheet {...sheetProps} />}
      {openSheet === 'buyUrl' && <BuyUrlSheet {...sheetProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  editButton: { marginVertical: -10, marginRight: -spacing.sm },
});
