import { BackHeader, Screen } from '../components';

export function AdminDealershipScreen() {
  return <Screen header={<BackHeader title="Dealership" />}>{null}</Screen>;
}
