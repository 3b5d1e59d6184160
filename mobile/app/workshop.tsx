import { Header, Screen } from '../components';

export function WorkshopScreen() {
  return <Screen header={<Header title="Workshop" />}>{null}</Screen>;
}
