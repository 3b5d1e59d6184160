import { BackHeader, Screen } from '../components';

export function OutboxScreen() {
  return <Screen header={<BackHeader title="Waiting to sync" />}>{null}</Screen>;
}
