import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Row } from './Stack';
import { Typography } from './Typography';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  variant?: 'section' | 'overline';
}

export function SectionHeading({
  title,
  detail,
  variant = 'overline',
}: SectionHeadingProps) {
  return (
    <Row justify="space-between" style={styles.heading}>
      <Typography
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'secondary' : 'primary'}
      >
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" color="secondary" style={styles.detail}>
          {detail}
        </Typography>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  detail: { flexShrink: 0 },
});
