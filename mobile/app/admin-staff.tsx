import { BackHeader, Screen } from '../components';

export function AdminStaffScreen() {
  return <Screen header={<BackHeader title="Staff" />}>{null}</Screen>;
}
