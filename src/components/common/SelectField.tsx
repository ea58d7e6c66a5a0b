import { useState } from 'react';

import type { IconName } from '../../types/icons';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import type { OptionValue, SelectorProps } from './option';
import { OptionSheet } from './OptionSheet';
import { Stack } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SelectFieldProps<Value extends OptionValue>
  extends SelectorProps<Value>, FieldFrameProps {
  icon?: IconName;
  placeholder?: string;
}

/** A form field that opens an option sheet. */
export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  disabled,
  icon,
  placeholder = 'Choose',
  ...frameProps
}: SelectFieldProps<Value>) {
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const text = selectedOption?.label ?? placeholder;
  const leadingIcon = selectedOption?.icon ?? icon;

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[styles.box, Boolean(frameProps.error) && styles.invalidBox]}
      >
        {leadingIcon && <Icon name={leadingIcon} color="secondary" />}
        <Stack grow>
          <Typography
            numberOfLines={1}
            color={selectedOption ? 'primary' : 'secondary'}
          >
            {text}
          </Typography>
        </Stack>
        <Icon name="chevron-down" color="secondary" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={frameProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
