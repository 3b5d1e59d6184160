import { BackHeader, Screen } from '../components';

export function AdminVhcTemplateScreen() {
  return <Screen header={<BackHeader title="VHC template" />}>{null}</Screen>;
}
