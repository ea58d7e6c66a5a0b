import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BottomSheet, sheetStyles, type SheetProps } from './BottomSheet';
import { ListRow } from './ListRow';
import type { Option, OptionValue } from './option';
import { Divider } from './RowGroup';

interface OptionSheetProps<Value extends OptionValue> extends SheetProps {
  options: readonly Option<Value>[];
  value?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  header?: ReactElement;
  footer?: ReactElement;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  header,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps} scrollable={false}>
      <FlatList
        role="radiogroup"
        data={options}
        extraData={value}
        keyExtractor={option => String(option.value)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={[sheetStyles.content, styles.list]}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            indicator={option.value === value ? 'check-circle' : null}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 } });
