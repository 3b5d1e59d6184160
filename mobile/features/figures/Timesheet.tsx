import { useNavigation } from '@react-navigation/native';
import type { PeriodQuery } from '@workshop/core/api/figures';
import { inAndOut, remarksOn } from '@workshop/core/day/words';
import { dotted } from '@workshop/core/jobs/words';
import { weekdayAndDate } from '@workshop/core/time/periods';
import { useState } from 'react';
import { Button, Icon, ListRow, Loaded, Row, SectionHeading, Stack, Text } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { hoursText } from './HoursCards';

const SHOWN_AT_FIRST = 31;

/** One technician's days, latest first. */
export function Timesheet({ query }: { query: PeriodQuery }) {
  const navigation = useNavigation();
  const { timeZone } = useProfile().dealership;
  const days = useServerData('listTimesheets', { query });
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Stack gap="none">
      <SectionHeading title="Timesheet" />
      <Loaded query={days} part="The timesheet">
        {(rows) => (
          <>
            {rows.length === 0 && <Text tone="quiet">No days were clocked in this period.</Text>}
            {rows
              .slice(-shown)
              .reverse()
              .map((row) => (
                <ListRow
                  key={row.day}
                  title={weekdayAndDate(row.day)}
                  detail={dotted(inAndOut(row, timeZone), ...remarksOn(row))}
                  right={
                    <Row gap="xs">
                      <Text variant="small" tabular>{`${hoursText(row.allottedSeconds)} sold`}</Text>
                      <Icon name="chevron-forward" tone="quiet" />
                    </Row>
                  }
                  onPress={() => navigation.navigate('TimesheetDay', { techId: row.techId, date: row.day })}
                />
              ))}
            {rows.length > shown && (
              <Button label="Show more" variant="link" onPress={() => setShown(shown * 2)} />
            )}
          </>
        )}
      </Loaded>
    </Stack>
  );
}
