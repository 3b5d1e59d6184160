import { BackHeader, Screen } from '../components';

export function AdminBrandingScreen() {
  return <Screen header={<BackHeader title="Branding" />}>{null}</Screen>;
}
