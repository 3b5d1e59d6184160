import { BackHeader, Screen } from '../components';

export function AdminErasureScreen() {
  return <Screen header={<BackHeader title="Erase a customer" />}>{null}</Screen>;
}
