import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, spacing } from '../../theme';
import { Card } from './Card';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({
  testID,
  children,
}: {
  testID?: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card testID={testID} style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: 0, paddingVertical: spacing.xs / 2 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
