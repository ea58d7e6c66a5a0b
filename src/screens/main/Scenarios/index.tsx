import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';

import {
  EmptyState,
  QueryContent,
  SectionHeading,
  SkeletonList,
  Stack,
  useRefreshControl,
  useScreenContentStyle,
} from '../../../components/common';
import { OwnedHomeScreen } from '../../../components/household/OwnedHomeScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { MainStackProps } from '../../../routes/types';
import { ScenarioCard } from './ScenarioCard';
import { TemplateList } from './TemplateList';
import { createTemplates, type Template } from './templates';
import { useScenarioData } from './useScenarioData';

function NoScenarios({
  homeId,
  templates,
}: {
  homeId: string;
  templates: Template[];
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Stack>
      <EmptyState
        icon="auto-fix"
        orbitIcons={['weather-night', 'fan', 'run']}
        title="No scenarios yet"
        message="Set several devices at once: with a tap, at a time, or when the air changes."
        action={{
          label: 'Create a scenario',
          icon: 'plus',
          disabled: !isOnline,
          onPress: () => navigation.navigate('ScenarioEditor', { homeId }),
        }}
      />
      <SectionHeading title="Or start from a template" />
      <TemplateList
        templates={templates}
        disabled={!isOnline}
        onSelect={({ id: templateId }) =>
          navigation.navigate('ScenarioEditor', { homeId, templateId })
        }
      />
    </Stack>
  );
}

function ScenarioList({ homeId }: { homeId: string }) {
  const navigation = useNavigation();
  const query = useScenarioData(homeId);
  const { scenarios = [], devices = [] } = query.data ?? {};

  return (
    <FlatList
      data={scenarios}
      extraData={devices}
      contentContainerStyle={useScreenContentStyle()}
      refreshControl={useRefreshControl(query.refetch)}
      renderItem={({ item: scenario }) => (
        <ScenarioCard
          scenario={scenario}
          devices={devices}
          onEdit={() =>
            navigation.navigate('ScenarioEditor', {
              homeId,
              scenarioId: scenario.id,
            })
          }
        />
      )}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<SkeletonList height={120} />}>
          {({ definitions }) => (
            <NoScenarios
              homeId={homeId}
              templates={createTemplates(
                devices.filter(device => device.homeId === homeId),
                definitions,
              )}
            />
          )}
        </QueryContent>
      }
    />
  );
}

export function ScenariosScreen({ navigation }: MainStackProps<'Scenarios'>) {
  return (
    <OwnedHomeScreen
      title="Scenarios"
      addLabel="New scenario"
      onAdd={({ id: homeId }) =>
        navigation.navigate('ScenarioEditor', { homeId })
      }
    >
      {home => <ScenarioList homeId={home.id} />}
    </OwnedHomeScreen>
  );
}
