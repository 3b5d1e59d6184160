import { BackHeader, Screen } from '../components';

export function AdminPlannerScreen() {
  return <Screen header={<BackHeader title="Planner sync" />}>{null}</Screen>;
}
