import { StyleSheet, View } from 'react-native';

import { Card, Row, Typography } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import type { Level } from '../../../types/api';
import type { Statistics } from '../../../types/statistics';
import { formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatText';
import { LEVEL_LABELS } from '../../../utils/metrics';
import { MetricValue } from './MetricValue';
import {
  describeMissingTime,
  formatLevelShares,
  getLevelShares,
} from './statisticsPresentation';

const FIGURES = [
  { key: 'min', label: 'Min' },
  { key: 'average', label: 'Average' },
  { key: 'max', label: 'Max' },
] as const;

const LEVELS: Level[] = ['good', 'moderate', 'poor'];

export function Figures({ statistics }: { statistics: Statistics }) {
  const shares = getLevelShares(statistics);
  const missingTime = describeMissingTime(statistics);
  return (
    <>
      <Row wrap gap="sm" align="stretch">
        {FIGURES.map(({ key, label }) => (
          <Card key={key} dense style={styles.figure}>
            <View accessible testID={`statistics-${key}`}>
              <Typography variant="caption" color="secondary">
                {label}
              </Typography>
              <MetricValue metric={statistics.metric} value={statistics[key]} />
            </View>
          </Card>
        ))}
      </Row>
      {shares && <LevelShareCard shares={shares} missingTime={missingTime} />}
      <Typography variant="caption" color="secondary" align="center">
        {joinDetails(
          `Updated ${formatTimestamp(statistics.endsAt)}`,
          !shares && missingTime,
        )}
      </Typography>
    </>
  );
}

function LevelShareCard({
  shares,
  missingTime,
}: {
  shares: Record<Level, number>;
  missingTime: string | null;
}) {
  const { tones } = useTheme();
  const shareTexts = formatLevelShares(shares);
  const describeShare = (level: Level) =>
    `${LEVEL_LABELS[level]} ${shareTexts[level]}`;

  return (
    <Card testID="level-shares">
      <Row accessible justify="space-between">
        <Typography variant="strong">Time in Good air</Typography>
        <Typography variant="reading" color="good">
          {shareTexts.good}
        </Typography>
      </Row>
      <View style={styles.bar}>
        {LEVELS.filter(level => shares[level] > 0).map(level => (
          <View
            key={level}
            style={[
              styles.share,
              { flexGrow: shares[level], backgroundColor: tones[level].fill },
            ]}
          />
        ))}
      </View>
      <Row accessible wrap gap="xs" justify="space-between">
        <Typography variant="caption" color="secondary">
          {joinDetails(describeShare('moderate'), describeShare('poor'))}
        </Typography>
        {missingTime && (
          <Typography variant="caption" color="secondary">
            {missingTime}
          </Typography>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%', paddingHorizontal: spacing.md },
  bar: { flexDirection: 'row', gap: 2 },
  share: { height: 10, minWidth: spacing.xs, borderRadius: spacing.xs },
});
