import { View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import {
  createStyleHook,
  radii,
  sizes,
  spacing,
  type ContentColor,
} from '../../theme';
import { Icon } from './Icon';
import type { OptionValue, SelectorProps } from './option';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<
  Value extends OptionValue,
> extends SelectorProps<Value> {
  /** The requested value: it shows a spinner while `value` stays marked. */
  pendingValue?: Value | null;
}

// Segments with labels up to this length have equal widths.
const SHORT_LABEL_LENGTH = 4;

function getSegmentColor(
  isSelected: boolean,
  isPending: boolean,
): ContentColor {
  if (isSelected) {
    return 'onAccent';
  }
  return isPending ? 'good' : 'secondary';
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  pendingValue,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const hasRoomForIcons = !useIsNarrowWindow();
  const hasShortLabels = options.every(
    option => option.label.length <= SHORT_LABEL_LENGTH,
  );

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const isPending = option.value === pendingValue;
        const color = getSegmentColor(isSelected, isPending);
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            busy={isPending}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasShortLabels && styles.equalTarget]}
          >
            <View
              style={[
                styles.segment,
                isPending && styles.pending,
                isSelected && styles.selected,
              ]}
            >
              {isPending && (
                <Spinner color={color} label="Waiting for the device" />
              )}
              {!isPending && hasRoomForIcons && option.icon && (
                <Icon name={option.icon} size={16} color={color} />
              )}
              <Typography variant="label" color={color} align="center">
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  pending: { backgroundColor: tones.good.tint },
  selected: { backgroundColor: colors.accent },
}));
