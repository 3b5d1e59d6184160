import { workDay } from '@workshop/core/api/day';
import { addDays } from '@workshop/core/time/calendar';
import { weekdayAndDate } from '@workshop/core/time/periods';
import { BackHeader, IconButton, Loaded, Row, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { useToday } from '../contexts/useTick';
import { DayView } from '../features/timesheet/DayView';
import type { ScreenProps } from './navigation/routes';

export function TimesheetDayScreen({ route, navigation }: ScreenProps<'TimesheetDay'>) {
  const today = useToday();
  // It can come from a web address that was typed.
  const date = workDay.catch(today).parse(route.params.date);
  const day = useServerData('getTimesheetDay', { query: { techId: route.params.techId, date } });
  const step = (days: number) => navigation.setParams({ date: addDays(date, days) });
  const stepper = (
    <Row gap="xs">
      <IconButton
        repeatable
        variant="plain"
        icon="caret-back"
        label="The day before"
        onPress={() => step(-1)}
      />
      <IconButton
        repeatable
        variant="plain"
        icon="caret-forward"
        label="The day after"
        disabled={date >= today}
        onPress={() => step(1)}
      />
    </Row>
  );
  return (
    <Screen
      header={
        <BackHeader
          title={weekdayAndDate(date)}
          caption={day.data?.techName ?? 'Timesheet'}
          right={stepper}
        />
      }
      onRefresh={day.refetch}
    >
      <Loaded query={day}>{(sheet) => <DayView sheet={sheet} />}</Loaded>
    </Screen>
  );
}
