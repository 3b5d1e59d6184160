import { BackHeader, Screen } from '../components';

export function VideoRecorderScreen() {
  return <Screen header={<BackHeader title="Record video" />}>{null}</Screen>;
}
