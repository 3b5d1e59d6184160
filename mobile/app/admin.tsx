import { Header, Screen } from '../components';

export function AdminScreen() {
  return <Screen header={<Header title="Admin" />}>{null}</Screen>;
}
