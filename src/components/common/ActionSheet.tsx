import { View } from 'react-native';

import type { IconName } from '../../types/icons';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { ListRow } from './ListRow';
import { Divider } from './RowGroup';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** Called after the sheet's `onClose`. */
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: readonly SheetAction[] }) {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }, index) => (
          <View key={label}>
            {index > 0 && <Divider />}
            <ListRow
              {...rowProps}
              title={label}
              indicator={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}
