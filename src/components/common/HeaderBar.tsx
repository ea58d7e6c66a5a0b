import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { CircleButton } from './CircleButton';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface HeaderBarProps {
  title?: string;
  subtitle?: string;
  /** Adds a back button. Without it the title has the large size of a tab. */
  onBack?: () => void;
  /** Makes the title a drop-down button. */
  onTitlePress?: () => void;
  /** Spoken text of the drop-down button; the title by default. */
  titleLabel?: string;
  action?: ReactNode;
}

export function HeaderBar({
  title,
  subtitle,
  onBack,
  onTitlePress,
  titleLabel = title,
  action,
}: HeaderBarProps) {
  const heading = title ? (
    <Typography
      role="heading"
      variant={onBack ? 'reading' : 'title'}
      numberOfLines={onBack ? 2 : 1}
    >
      {title}
    </Typography>
  ) : null;

  return (
    <Row style={styles.bar}>
      {onBack && (
        <CircleButton icon="chevron-left" label="Back" onPress={onBack} />
      )}
      <Stack grow gap="none">
        {onTitlePress ? (
          <Touchable
            aria-label={titleLabel}
            onPress={onTitlePress}
            style={styles.titleButton}
          >
            {heading}
            <Icon name="chevron-down" size={24} color="secondary" />
          </Touchable>
        ) : (
          heading
        )}
        {subtitle ? (
          <Typography variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Typography>
        ) : null}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
  titleButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
