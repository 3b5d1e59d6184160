import type { Figures, FiguresReport } from '@workshop/core/api/figures';
import { conversion, decimalHours, efficiency, salesPerCar, vhcRate } from '@workshop/core/jobs/figures';
import { View } from 'react-native';
import { Card, Stack, Text, useIsWide } from '../../components';
import { useMoney } from '../../contexts/useMoney';
import { space, themedStyles } from '../../styles';
import { FigureLine, percentText } from './FiguresCards';

type Named = Figures & { name: string };

function useColumns(): [heading: string, valueOf: (figures: Figures) => string][] {
  const money = useMoney();
  const perCar = (figures: Figures) => {
    const amount = salesPerCar(figures);
    return amount === undefined ? '–' : money(amount);
  };
  return [
    ['Jobs', (figures) => String(figures.jobsCompleted)],
    ['Hours sold', (figures) => decimalHours(figures.allottedSeconds)],
    ['Hours worked', (figures) => decimalHours(figures.workedSeconds)],
    ['Efficiency', (figures) => percentText(efficiency(figures))],
    ['VHC rate', (figures) => percentText(vhcRate(figures))],
    ['Urgent sold', (figures) => percentText(conversion(figures.urgent))],
    ['Recommended sold', (figures) => percentText(conversion(figures.recommended))],
    ['Sales a car', perCar],
    ['Discounts', (figures) => money(figures.discountsGiven)],
  ];
}

function Table({ rows }: { rows: Named[] }) {
  const columns = useColumns();
  const styles = useStyles();
  return (
    <Card>
      <View role="table" aria-label="Technicians">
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
                <Text variant="label">{row.name}</Text>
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
  );
}

function Cards({ rows }: { rows: Named[] }) {
  const columns = useColumns();
  return rows.map((row, index) => (
    <Card key={index} aria-label={row.name}>
      <Text variant="strong">{row.name}</Text>
      <Stack gap="xs">
        {columns.map(([heading, valueOf]) => (
          <FigureLine key={heading} label={heading} value={valueOf(row)} />
        ))}
      </Stack>
    </Card>
  ));
}

/** A table at a desk, and a card for each of its rows on a phone. */
export function TechniciansTable({ report: { technicians, total } }: { report: FiguresReport }) {
  const rows = [...technicians, { ...total, name: 'Workshop' }];
  return (
    <>
      {useIsWide() ? <Table rows={rows} /> : <Cards rows={rows} />}
      <Text variant="caption" tone="quiet">
        VHC rate is the share of completed jobs with every item set. Urgent and recommended sold are the
        shares of the findings quoted in this period that are approved. Sales a car are without VAT.
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  lined: { borderTopWidth: 1, borderColor: colours.line },
  name: { flex: 1.6 },
  cell: { flex: 1 },
  number: { textAlign: 'right' },
}));
