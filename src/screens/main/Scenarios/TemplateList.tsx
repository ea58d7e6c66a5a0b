import { IconTile, ListRow, RowGroup } from '../../../components/common';
import { SCENARIO_ICONS } from './scenarioIcons';
import type { Template } from './templates';

interface TemplateListProps {
  templates: Template[];
  disabled?: boolean;
  onSelect: (template: Template) => void;
}

/** A template that the home's devices cannot fill in is listed, but not pressable. */
export function TemplateList({
  templates,
  disabled,
  onSelect,
}: TemplateListProps) {
  return (
    <RowGroup>
      {templates.map(template => (
        <ListRow
          key={template.id}
          leading={
            <IconTile
              icon={SCENARIO_ICONS[template.icon].icon}
              tone={template.draft ? 'good' : 'neutral'}
            />
          }
          title={template.name}
          subtitle={template.description}
          disabled={disabled}
          onPress={template.draft ? () => onSelect(template) : undefined}
        />
      ))}
    </RowGroup>
  );
}
