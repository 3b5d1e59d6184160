import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Text, useIsWide } from '../../components';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';

type Column = 'work' | 'offeredAs' | 'qty' | 'hours' | 'parts' | 'discount' | 'price' | 'end';

interface Props extends Partial<Record<Column, ReactNode>> {
  /** Buttons under the row. */
  children?: ReactNode;
}

/** One line of columns at a desk. On a phone the work and its price come first, and the rest wraps beneath. */
export function TableRow({ work, offeredAs, qty, hours, parts, discount, price, end, children }: Props) {
  const styles = useStyles();
  const wide = useIsWide();
  const between = Object.entries({ offeredAs, qty, hours, parts, discount }) as [Column, ReactNode][];
  return (
    <View style={[styles.row, wide && styles.indented]}>
      <Row>
        <View style={styles.work}>{work}</View>
        {wide &&
          between.map(([column, cell]) => (
            <View key={column} style={styles[column]}>
              {cell}
            </View>
          ))}
        <View style={wide && styles.price}>{price}</View>
        {(wide || end) && <View style={styles.end}>{end}</View>}
      </Row>
      {!wide && <Row wrap>{between.map(([column, cell]) => cell && <View key={column}>{cell}</View>)}</Row>}
      {children}
    </View>
  );
}

const heading = (words: string) => (
  <Text variant="tag" tone="quiet">
    {words}
  </Text>
);

export function ColumnHeadings() {
  if (!useIsWide()) return null;
  return (
    <TableRow
      work={heading('Work')}
      offeredAs={heading('Offered as')}
      qty={heading('Qty')}
      hours={heading('Hours')}
      parts={heading('Can be done')}
      discount={heading('Discount')}
      price={heading('With VAT')}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { borderBottomWidth: 1, borderColor: colours.line },
  indented: { paddingLeft: space.xl },
  work: { flex: 1, paddingVertical: space.sm },
  offeredAs: { width: 96, alignItems: 'flex-start' },
  qty: { width: 124, alignItems: 'center' },
  hours: { width: 56, alignItems: 'flex-end', marginRight: space.sm },
  parts: { width: 120, alignItems: 'flex-start' },
  discount: { width: '14%', alignItems: 'flex-end' },
  price: { minWidth: 104, alignItems: 'flex-end' },
  end: { width: TOUCH_TARGET },
}));
