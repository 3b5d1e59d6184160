import { BackHeader, Screen } from '../components';

export function SendScreen() {
  return <Screen header={<BackHeader title="Send to customer" />}>{null}</Screen>;
}
