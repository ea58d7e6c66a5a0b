import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  Notice,
  Row,
  Screen,
  SectionHeading,
  showToast,
  Toggle,
} from '../../../components/common';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { DeleteButton } from '../../../components/household/DeleteButton';
import { useActiveRun } from '../../../hooks/useActiveRun';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  runScenario,
  useDeleteScenario,
  useSaveScenario,
} from '../../../hooks/useScenarios';
import { useTemperatureUnit } from '../../../hooks/useUser';
import { spacing } from '../../../theme';
import type {
  Device,
  Home,
  MetricDefinition,
  Scenario,
} from '../../../types/api';
import { formatRunProgress } from '../../../utils/runs';
import { TemplateList } from '../Scenarios/TemplateList';
import type { ScenarioDraft, Template } from '../Scenarios/templates';
import { ActionList } from './ActionList';
import { NameField } from './NameField';
import {
  createScenarioRequest,
  createScenarioSchema,
  createScenarioValues,
  type ScenarioValues,
} from './scenarioValues';
import { TriggerCard } from './TriggerCard';

function RunNowButton({ scenario }: { scenario: Scenario }) {
  const isOnline = useIsOnline();
  const activeRun = useActiveRun(scenario.id);
  return (
    <Button
      grow
      variant="secondary"
      icon="play"
      label={activeRun?.run ? formatRunProgress(activeRun.run) : 'Run now'}
      spokenLabel="Run now"
      loading={activeRun !== undefined}
      disabled={!isOnline || scenario.actions.length === 0}
      onPress={() => runScenario(scenario)}
      style={styles.button}
    />
  );
}

interface ScenarioFormProps {
  title: string;
  home: Home;
  /** Undefined for a new scenario. */
  scenario: Scenario | undefined;
  initialDraft: ScenarioDraft;
  templates: Template[];
  devices: Device[];
  definitions: MetricDefinition[];
}

export function ScenarioForm({
  title,
  home,
  scenario,
  initialDraft,
  templates,
  devices,
  definitions,
}: ScenarioFormProps) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const unit = useTemperatureUnit();
  const saveScenario = useSaveScenario(scenario?.id);
  const deleteScenario = useDeleteScenario();
  const form = useForm<ScenarioValues>({
    resolver: yupResolver(createScenarioSchema(definitions, unit)),
    defaultValues: createScenarioValues(initialDraft, unit),
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const enabled = useController({ control, name: 'enabled' }).field;
  const offersTemplates = !scenario && form.watch('actions').length === 0;

  async function saveAndClose(values: ScenarioValues): Promise<Scenario> {
    const savedScenario = await saveScenario.mutateAsync(
      createScenarioRequest(home.id, values, unit),
    );
    showToast({ title: `${savedScenario.name} saved` });
    closeScreen();
    return savedScenario;
  }

  const save = useFormSubmit(form, saveAndClose);
  const saveAndRun = useFormSubmit(form, async values => {
    runScenario(await saveAndClose(values));
  });

  function applyTemplate({ draft }: Template): void {
    const values = createScenarioValues(draft ?? {}, unit);
    const name = form.getValues('name').trim() || values.name;
    form.reset({ ...values, name }, { keepDefaultValues: true });
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      action={
        <Toggle
          label="Enabled"
          value={enabled.value}
          onChange={enabled.onChange}
        />
      }
      footer={
        <>
          <Notice message={(errors.root ?? errors.actions)?.message} />
          <Row wrap gap="sm">
            {scenario && !isDirty ? (
              <RunNowButton scenario={scenario} />
            ) : (
              <Button
                grow
                variant="secondary"
                label="Save and run"
                disabled={!isOnline || isSubmitting}
                onPress={saveAndRun}
                style={styles.button}
              />
            )}
            <Button
              grow
              label="Save"
              loading={isSubmitting}
              disabled={!isOnline}
              onPress={save}
              style={styles.button}
            />
          </Row>
        </>
      }
    >
      <NameField control={control} />
      {!enabled.value && (
        <Notice
          tone="neutral"
          message="Turned off: it doesn’t run by itself, and isn’t on Home."
        />
      )}
      <SectionHeading title="When" />
      <TriggerCard
        form={form}
        timeZone={home.timeZone}
        devices={devices}
        definitions={definitions}
      />
      <SectionHeading title="Then, in order" />
      <ActionList control={control} devices={devices} />
      {offersTemplates && (
        <>
          <SectionHeading title="Or start from a template" />
          <TemplateList templates={templates} onSelect={applyTemplate} />
        </>
      )}
      {scenario && (
        <DeleteButton
          label="Delete scenario"
          target={scenario}
          message="Its trigger and actions are deleted. Your devices stay as they are."
          mutation={deleteScenario}
        />
      )}
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Equal widths, so that Save keeps its position when its neighbour changes.
  button: { flexBasis: 0, paddingHorizontal: spacing.sm },
});
