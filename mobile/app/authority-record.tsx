import { BackHeader, Screen } from '../components';

export function AuthorityRecordScreen() {
  return <Screen header={<BackHeader title="Authority record" />}>{null}</Screen>;
}
