import { BackHeader, Screen } from '../components';

export function AdminMenuScreen() {
  return <Screen header={<BackHeader title="Menu items" />}>{null}</Screen>;
}
