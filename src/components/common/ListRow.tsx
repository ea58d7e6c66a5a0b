import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Toggle, type ToggleProps } from './Toggle';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an `IconTile`. */
  leading?: ReactNode;
}

interface ListRowProps
  extends RowContentProps, Omit<TouchableProps, 'style' | 'children'> {
  value?: string;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  /** The icon at the end of a pressable row; a chevron by default. */
  indicator?: IconName | null;
  danger?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  danger = false,
  indicator = danger || trailing ? null : 'chevron-right',
  testID,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} color={danger ? 'poor' : 'secondary'} />)}
      <Stack grow gap="none">
        <Typography variant="label" color={danger ? 'poor' : 'primary'}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="secondary">
            {subtitle}
          </Typography>
        ) : null}
      </Stack>
      {value ? (
        <Typography
          variant="caption"
          color="secondary"
          align="right"
          style={styles.value}
        >
          {value}
        </Typography>
      ) : null}
    </>
  );

  return (
    <View testID={testID} style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          {...touchableProps}
          style={styles.content}
        >
          {content}
          {indicator && (
            <Icon
              name={indicator}
              color={touchableProps['aria-checked'] ? 'good' : 'secondary'}
            />
          )}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

export function ToggleRow({
  value,
  onChange,
  pending,
  disabled,
  ...rowProps
}: RowContentProps & Omit<ToggleProps, 'label'>) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Toggle
          label={rowProps.title}
          {...{ value, onChange, pending, disabled }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});
