import { Header, Screen } from '../components';

export function FiguresScreen() {
  return <Screen header={<Header title="Figures" />}>{null}</Screen>;
}
