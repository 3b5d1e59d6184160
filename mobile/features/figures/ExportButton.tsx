import type { PeriodQuery } from '@workshop/core/api/figures';
import { periodInWords, type DayRange } from '@workshop/core/time/periods';
import { ask, IconButton } from '../../components';
import { useCommand, useMayCall } from '../../contexts/serverData';
import { PDF_ACTION, sharePdf } from '../../services/sharing/pdf';
import { shareCsv } from '../../services/sharing/share-file';

const FORMATS = [
  { value: 'printFigures', label: PDF_ACTION, variant: 'plain' },
  { value: 'exportTimesheets', label: 'Timesheets as CSV', variant: 'plain' },
  { value: 'exportFigures', label: 'Figures as CSV', variant: 'plain' },
] as const;

export function ExportButton({ query }: { query: PeriodQuery & DayRange }) {
  const isWorkshop = useMayCall('exportFigures') && !query.techId;
  const exporting = useCommand(async (call, route: (typeof FORMATS)[number]['value']) => {
    const file = await call(route, { query });
    await ('csv' in file ? shareCsv(file.fileName, file.csv) : sharePdf(file.title, file.html));
  });
  async function choose() {
    const choices = FORMATS.filter(({ value }) => isWorkshop || value !== 'exportFigures');
    const route = await ask({ title: 'Export', message: periodInWords(query), choices });
    if (route) exporting.mutate(route);
  }
  return (
    <IconButton
      variant="filled"
      icon="download-outline"
      label="Export"
      busy={exporting.isPending}
      onPress={choose}
    />
  );
}
