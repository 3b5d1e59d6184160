import { BackHeader, Screen } from '../components';

export function FollowUpsScreen() {
  return <Screen header={<BackHeader title="Follow-ups" />}>{null}</Screen>;
}
