import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';
import {
  EmptyIllustration,
  type EmptyIllustrationProps,
} from './EmptyIllustration';
import { Stack } from './Stack';
import { Typography } from './Typography';

interface EmptyStateProps extends EmptyIllustrationProps {
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills the remaining height of its parent, and centres itself in it. */
export function EmptyState({
  title,
  message,
  action,
  ...illustrationProps
}: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <EmptyIllustration {...illustrationProps} />
      <Stack gap="sm" style={styles.text}>
        <Typography role="heading" variant="reading" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography color="secondary" align="center">
            {message}
          </Typography>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  text: { maxWidth: 310 },
});
