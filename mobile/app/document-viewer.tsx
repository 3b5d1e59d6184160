import { BackHeader, Screen } from '../components';

export function DocumentViewerScreen() {
  return <Screen header={<BackHeader title="Document" />}>{null}</Screen>;
}
