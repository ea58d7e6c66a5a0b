import { EditorFallbackScreen } from '../../../components/household/EditorFallbackScreen';
import { useDevices } from '../../../hooks/useDevices';
import { useGroups } from '../../../hooks/useGroups';
import type { MainStackProps } from '../../../routes/types';
import { combineQueries } from '../../../utils/combineQueries';
import { GroupForm } from './GroupForm';

export function GroupEditorScreen({ route }: MainStackProps<'GroupEditor'>) {
  const { homeId, groupId } = route.params;
  const title = groupId ? 'Edit group' : 'New group';
  const query = combineQueries({
    groups: useGroups(homeId),
    devices: useDevices(),
  });
  const group = query.data?.groups.find(({ id }) => id === groupId);

  if (!query.data || (groupId && !group)) {
    return (
      <EditorFallbackScreen
        title={title}
        query={query}
        missingTitle="This group has been deleted"
      />
    );
  }
  return (
    <GroupForm
      title={title}
      homeId={homeId}
      group={group}
      groups={query.data.groups}
      devices={query.data.devices.filter(device => device.homeId === homeId)}
    />
  );
}
