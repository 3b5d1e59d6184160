import { BackHeader, Screen } from '../components';

export function AdminImportsScreen() {
  return <Screen header={<BackHeader title="Imports" />}>{null}</Screen>;
}
