import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { OptionValue, SelectorProps } from './option';
import { PillButton } from './PillButton';
import { PillRow } from './PillRow';

// Leaves the preceding pill partly visible when scrolling to the selected one.
const SCROLL_MARGIN = 120;

/** A single choice among scrolling pills; keeps the selected pill in view. */
export function PillSelector<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SelectorProps<Value>) {
  const rowRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[String(value)] ?? 0;

  useEffect(() => {
    rowRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  return (
    <PillRow ref={rowRef} role="radiogroup" aria-label={label}>
      {options.map(option => (
        <PillButton
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets(previous => ({
              ...previous,
              [String(option.value)]: layout.x,
            }))
          }
        />
      ))}
    </PillRow>
  );
}
