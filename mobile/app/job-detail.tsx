import { BackHeader, Screen } from '../components';

export function JobDetailScreen() {
  return <Screen header={<BackHeader title="Job" />}>{null}</Screen>;
}
