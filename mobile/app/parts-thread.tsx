import { BackHeader, Screen } from '../components';

export function PartsThreadScreen() {
  return <Screen header={<BackHeader title="Parts" />}>{null}</Screen>;
}
