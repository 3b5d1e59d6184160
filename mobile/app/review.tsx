import { Header, Screen } from '../components';

export function ReviewScreen() {
  return <Screen header={<Header title="Review" />}>{null}</Screen>;
}
