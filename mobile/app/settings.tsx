import { Header, Screen } from '../components';

export function SettingsScreen() {
  return <Screen header={<Header title="Settings" />}>{null}</Screen>;
}
