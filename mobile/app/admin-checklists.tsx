import { BackHeader, Screen } from '../components';

export function AdminChecklistsScreen() {
  return <Screen header={<BackHeader title="Checklists" />}>{null}</Screen>;
}
