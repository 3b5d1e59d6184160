import type { DayRange } from '@workshop/core/time/periods';
import { useState } from 'react';
import { Header, Screen } from '../components';
import { useProfile } from '../contexts/serverData';
import { useToday } from '../contexts/useTick';
import { ExportButton } from '../features/figures/ExportButton';
import { FiguresView } from '../features/figures/FiguresView';

export function FiguresScreen() {
  const { user, dealership } = useProfile();
  const today = useToday();
  const [chosen, choose] = useState<DayRange>();
  const query = chosen ?? { from: today, to: today };
  const whose = user.role === 'controller' ? dealership.name : user.displayName;
  return (
    <Screen
      scroll={false}
      width="wide"
      header={<Header caption={whose} title="Figures" right={<ExportButton query={query} />} />}
    >
      <FiguresView query={query} onPeriod={choose} />
    </Screen>
  );
}
