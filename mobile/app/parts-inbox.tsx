import { Header, Screen } from '../components';

export function PartsInboxScreen() {
  return <Screen header={<Header title="Parts Inbox" />}>{null}</Screen>;
}
