import { StyleSheet } from 'react-native';

import {
  HeroCard,
  HeroMetric,
  Icon,
  Row,
  Stack,
  StatusLabel,
  Typography,
  type IconName,
} from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  useIsOverviewRecent,
  useOverviewPart,
  useOverviewUpdateTime,
} from '../../../hooks/useOverview';
import type { Advice, Overview, Summary } from '../../../types/api';
import { formatTimestamp } from '../../../utils/dates';
import { LEVEL_LABELS, METRICS } from '../../../utils/metrics';
import { AdviceButton } from './AdviceButton';
import { describeOfflineDevices, splitCategories } from './summaryText';

const ADVICE_ICONS: Record<Advice['kind'], IconName> = {
  freshAir: 'leaf',
  openWindow: 'window-open-variant',
  closeWindow: 'window-closed-variant',
  purifier: 'air-purifier',
  humidity: 'water-percent',
  temperature: 'thermometer',
  findSource: 'magnify',
};

const selectSummary = (overview: Overview) => overview.summary;

function Sentence({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} />
      <Typography>{text}</Typography>
    </Row>
  );
}

function CacheTime({ homeId }: { homeId: string }) {
  return (
    <Typography variant="caption" color="secondary">
      As of {formatTimestamp(useOverviewUpdateTime(homeId))}
    </Typography>
  );
}

interface CategoryTilesProps {
  categories: Summary['categories'];
  isCurrent: boolean;
  inline?: boolean;
}

function CategoryTiles({ categories, isCurrent, inline }: CategoryTilesProps) {
  if (categories.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="sm" align="stretch">
      {categories.map(({ metric, level }) => {
        const levelLabel = level ? LEVEL_LABELS[level] : 'No data';
        return (
          <HeroMetric
            key={metric}
            inline={inline}
            label={METRICS[metric].shortLabel}
            spokenLabel={`${METRICS[metric].label}: ${levelLabel}`}
          >
            <StatusLabel
              strong
              label={levelLabel}
              tone={(isCurrent && level) || 'neutral'}
            />
          </HeroMetric>
        );
      })}
    </Row>
  );
}

export function SummaryCard({ homeId }: { homeId: string }) {
  const isOnline = useIsOnline();
  const isCurrent = useIsOverviewRecent(homeId) && isOnline;
  const summary = useOverviewPart(homeId, selectSummary);
  if (!summary) {
    return null;
  }
  const { level, advice, offlineDeviceNames } = summary;
  const { pollutants, climate } = splitCategories(summary.categories);

  return (
    <HeroCard testID="summary" variant={(isCurrent && level) || 'neutral'}>
      <Stack gap="none">
        <Row justify="space-between">
          <Typography variant="overline" color="secondary">
            Indoor air
          </Typography>
          {!isCurrent && <CacheTime homeId={homeId} />}
          {isCurrent && level && <StatusLabel label="Live" tone={level} />}
        </Row>
        <Typography role="heading" variant={level ? 'hero' : 'title'}>
          {level ? LEVEL_LABELS[level] : 'No recent data'}
        </Typography>
        <Stack gap="xs" style={styles.sentences}>
          {advice && (
            <Sentence icon={ADVICE_ICONS[advice.kind]} text={advice.message} />
          )}
          {advice?.action && (
            <AdviceButton homeId={homeId} action={advice.action} />
          )}
          {offlineDeviceNames.length > 0 && (
            <Sentence
              icon="wifi-off"
              text={describeOfflineDevices(offlineDeviceNames)}
            />
          )}
          {!level && offlineDeviceNames.length === 0 && (
            <Sentence
              icon="timer-sand"
              text="No device has measured the air in the last 5 minutes."
            />
          )}
        </Stack>
      </Stack>
      {level && (
        <Stack gap="sm">
          <CategoryTiles categories={pollutants} isCurrent={isCurrent} />
          <CategoryTiles categories={climate} isCurrent={isCurrent} inline />
        </Stack>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ sentences: { marginTop: 2 } });
