import { BackHeader, Screen } from '../components';

export function BarcodeScanScreen() {
  return <Screen header={<BackHeader title="Scan a part" />}>{null}</Screen>;
}
