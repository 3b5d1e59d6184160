import { BackHeader, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { ExportButton } from '../features/figures/ExportButton';
import { FiguresView } from '../features/figures/FiguresView';
import type { ScreenProps } from './navigation/routes';

export function TechnicianFiguresScreen({ route, navigation }: ScreenProps<'TechnicianFigures'>) {
  const { techId, from, to } = route.params;
  const query = { techId, from, to };
  const name = useServerData('listStaff', {}).data?.find(({ id }) => id === techId)?.displayName;
  return (
    <Screen
      scroll={false}
      width="wide"
      header={
        <BackHeader title={name ?? 'Technician'} caption="Figures" right={<ExportButton query={query} />} />
      }
    >
      <FiguresView query={query} onPeriod={(period) => navigation.setParams(period)} />
    </Screen>
  );
}
