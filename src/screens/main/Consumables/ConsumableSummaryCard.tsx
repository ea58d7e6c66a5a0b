import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  Card,
  Icon,
  ProgressRing,
  Row,
  Stack,
  Touchable,
  Typography,
} from '../../../components/common';
import { spacing } from '../../../theme';
import type { Consumable } from '../../../types/api';
import { formatPercent } from '../../../utils/numbers';
import { BuyButton } from './BuyButton';
import {
  describeRemainingLife,
  getConsumableTone,
} from './consumablePresentation';

interface ConsumableSummaryCardProps {
  deviceId: string;
  consumable: Consumable;
}

/** One consumable on Device detail; it opens the Consumables screen. */
export function ConsumableSummaryCard({
  deviceId,
  consumable,
}: ConsumableSummaryCardProps) {
  const navigation = useNavigation();
  const { type, remainingPercent, low, buyUrl } = consumable;
  const remainingLife = describeRemainingLife(consumable);

  return (
    <Card dense>
      <Row gap="sm">
        <Touchable
          aria-label={`${type}, ${formatPercent(remainingPercent)} remaining. ${remainingLife}`}
          onPress={() => navigation.navigate('Consumables', { deviceId })}
          style={styles.link}
        >
          <ProgressRing
            size="small"
            label={type}
            percent={remainingPercent}
            tone={getConsumableTone(consumable)}
          />
          <Stack grow gap="none">
            <Typography variant="strong">{type}</Typography>
            <Typography variant="caption" color={low ? 'poor' : 'secondary'}>
              {remainingLife}
            </Typography>
          </Stack>
          {buyUrl === null && <Icon name="chevron-right" color="secondary" />}
        </Touchable>
        <BuyButton consumable={consumable} variant="secondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
