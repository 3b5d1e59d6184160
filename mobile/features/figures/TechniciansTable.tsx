import { useNavigation } from '@react-navigation/native';
import type { Figures, FiguresReport } from '@workshop/core/api/figures';
import { salesColumns, timeColumns, type Column } from '@workshop/core/jobs/figure-columns';
import { counted } from '@workshop/core/text/plural';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, ListRow, SectionHeading, Stack, Text, useIsWide } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space, themedStyles } from '../../styles';
import { FigureLine } from './HoursCards';

type Named = FiguresReport['technicians'][number];

interface TableProps {
  title: string;
  rows: Named[];
  columns: Column<Figures>[];
  nameOf: (row: Named) => ReactNode;
}

function Table({ title, rows, columns, nameOf }: TableProps) {
  const styles = useStyles();
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        <View role="table" aria-label={title}>
          <View role="row" style={styles.row}>
            {['Technician', ...columns.map(([heading]) => heading)].map((heading, index) => (
              <View key={heading} role="columnheader" style={index === 0 ? styles.name : styles.cell}>
                <Text variant="caption" tone="quiet" style={index > 0 && styles.number}>
                  {heading}
                </Text>
              </View>
            ))}
          </View>
          {rows.map((row, index) => {
            const variant = index === rows.length - 1 ? 'label' : 'small';
            return (
              <View key={index} role="row" style={[styles.row, styles.lined]}>
                <View role="rowheader" style={styles.name}>
                  {nameOf(row)}
                </View>
                {columns.map(([heading, valueOf]) => (
                  <View key={heading} role="cell" style={styles.cell}>
                    <Text variant={variant} tabular style={styles.number}>
                      {valueOf(row)}
                    </Text>
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </Card>
    </>
  );
}

function Cards({ title, rows, columns, nameOf }: TableProps) {
  return (
    <>
      <SectionHeading title={title} />
      {rows.map((row, index) => (
        <Card key={index} aria-label={row.name}>
          {nameOf(row)}
          <Stack gap="xs">
            {columns.map(([heading, valueOf]) => (
              <FigureLine key={heading} label={heading} value={valueOf(row)} />
            ))}
          </Stack>
        </Card>
      ))}
    </>
  );
}

/** Two tables at a desk, and a card for each technician on a phone. A name opens their timesheet. */
export function TechniciansTable({ report: { from, to, technicians, total } }: { report: FiguresReport }) {
  const navigation = useNavigation();
  const sales = salesColumns(useProfile().dealership.currency);
  const rows = [...technicians, { ...total, techId: null, name: 'Workshop' }];
  const open = (techId: string) =>
    from === to
      ? navigation.navigate('TimesheetDay', { techId, date: from })
      : navigation.navigate('TechnicianFigures', { techId, from, to });
  const linked = ({ techId, name, daysNotEnded }: Named) => (
    <ListRow
      title={name}
      detail={daysNotEnded ? `${counted(daysNotEnded, 'day')} not ended` : null}
      onPress={techId ? () => open(techId) : undefined}
      last
    />
  );
  return (
    <>
      {useIsWide() ? (
        <>
          <Table title="Time" rows={rows} columns={timeColumns} nameOf={linked} />
          <Table
            title="Jobs and sales"
            rows={rows}
            columns={sales}
            nameOf={({ name }) => <Text variant="label">{name}</Text>}
          />
        </>
      ) : (
        <Cards title="Technicians" rows={rows} columns={[...timeColumns, ...sales]} nameOf={linked} />
      )}
      <Text variant="caption" tone="quiet">
        VHC rate is the share of completed jobs with every item set. Urgent and recommended sold are the
        shares of the findings quoted in this period that are approved. Sales a car are without VAT.
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 36 },
  lined: { borderTopWidth: 1, borderColor: colours.line },
  name: { flex: 1.6 },
  cell: { flex: 1 },
  number: { textAlign: 'right' },
}));
