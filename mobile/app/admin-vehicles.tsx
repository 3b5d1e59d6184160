import { BackHeader, Screen } from '../components';

export function AdminVehiclesScreen() {
  return <Screen header={<BackHeader title="Vehicles" />}>{null}</Screen>;
}
