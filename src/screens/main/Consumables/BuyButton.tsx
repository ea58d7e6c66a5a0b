import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Consumable } from '../../../types/api';

interface BuyButtonProps extends Pick<ButtonProps, 'variant' | 'grow'> {
  consumable: Consumable;
}

/** Opens the seller's page. Renders nothing for a consumable without one. */
export function BuyButton({ consumable, ...buttonProps }: BuyButtonProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { buyUrl: url, type: title } = consumable;

  if (url === null) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      compact
      icon="cart-outline"
      label="Buy"
      spokenLabel={`Buy ${title}`}
      disabled={!isOnline}
      onPress={() => navigation.navigate('Shop', { url, title })}
    />
  );
}
