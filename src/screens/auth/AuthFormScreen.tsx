import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  IconTile,
  Screen,
  Stack,
  Typography,
  type IconName,
} from '../../components/common';
import { spacing } from '../../theme';

interface AuthFormScreenProps {
  icon: IconName;
  title: string;
  introduction: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The layout of the signed-out screens that follow Sign in. */
export function AuthFormScreen({
  icon,
  title,
  introduction,
  onBack,
  children,
}: AuthFormScreenProps) {
  return (
    <Screen
      showsOfflineBanner={false}
      onBack={onBack}
      contentStyle={styles.content}
    >
      <Stack style={styles.introduction}>
        <IconTile icon={icon} size={52} />
        <Stack gap="xs">
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          <Typography color="secondary">{introduction}</Typography>
        </Stack>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  introduction: { paddingVertical: spacing.sm },
});
