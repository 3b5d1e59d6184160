import { BackHeader, Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { TemplateEditor } from '../features/vhc-template/TemplateEditor';

export function AdminVhcTemplateScreen() {
  const template = useServerData('getVhcTemplate', {});
  return (
    <Screen header={<BackHeader title="VHC template" />}>
      <Loaded query={template}>{(current) => <TemplateEditor {...current} />}</Loaded>
    </Screen>
  );
}
