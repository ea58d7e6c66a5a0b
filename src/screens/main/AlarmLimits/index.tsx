import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import {
  QueryContent,
  Screen,
  showToast,
  SkeletonList,
  Typography,
} from '../../../components/common';
import { FormFooter } from '../../../components/forms/FormFooter';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useAlarmRules, useSaveAlarmRules } from '../../../hooks/useAlarmRules';
import { useDevice } from '../../../hooks/useDevices';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMetrics } from '../../../hooks/useMetrics';
import { useTemperatureUnit } from '../../../hooks/useUser';
import type { MainStackProps } from '../../../routes/types';
import { combineQueries } from '../../../utils/combineQueries';
import { LimitCard } from './LimitCard';
import {
  createLimits,
  createLimitsSchema,
  createLimitsValues,
  getChangedRules,
  type Limit,
  type LimitsValues,
} from './limitsForm';

const TITLE = 'Alarm limits';

function LimitsForm({
  deviceId,
  limits,
}: {
  deviceId: string;
  limits: Limit[];
}) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const unit = useTemperatureUnit();
  const { data: device } = useDevice(deviceId);
  const saveRules = useSaveAlarmRules(deviceId);
  const form = useForm<LimitsValues>({
    resolver: yupResolver(createLimitsSchema(limits, unit)),
    // The cached rules come first; a refetch updates the untouched fields.
    values: createLimitsValues(limits, unit),
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });
  const submit = useFormSubmit(form, async values => {
    await saveRules.mutateAsync(getChangedRules(limits, values, unit));
    showToast({ title: 'Alarm limits saved' });
    closeScreen();
  });

  return (
    <Screen
      title={TITLE}
      subtitle={device?.name}
      onBack={navigation.goBack}
      footer={<FormFooter control={form.control} onSubmit={submit} />}
    >
      <Typography color="secondary">
        You get an alarm when two readings in a row cross a limit.
      </Typography>
      {limits.map(limit => (
        <LimitCard
          key={limit.rule.metric}
          control={form.control}
          limit={limit}
          disabled={!isOnline}
        />
      ))}
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
}

export function AlarmLimitsScreen({
  navigation,
  route,
}: MainStackProps<'AlarmLimits'>) {
  const { deviceId } = route.params;
  const query = combineQueries({
    rules: useAlarmRules(deviceId),
    metrics: useMetrics(),
  });

  if (query.data) {
    const limits = createLimits(query.data.rules, query.data.metrics);
    return <LimitsForm deviceId={deviceId} limits={limits} />;
  }
  return (
    <Screen title={TITLE} onBack={navigation.goBack}>
      <QueryContent query={query} skeleton={<SkeletonList height={160} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
