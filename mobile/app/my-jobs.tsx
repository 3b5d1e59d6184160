import { Header, Screen } from '../components';

export function MyJobsScreen() {
  return <Screen header={<Header title="My Jobs" />}>{null}</Screen>;
}
