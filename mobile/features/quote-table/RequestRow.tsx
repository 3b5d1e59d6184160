import type { PriceRequest } from '@workshop/core/api/price-requests';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { formatHours } from '@workshop/core/clock/countdown';
import { clockTimeAt } from '@workshop/core/clock/typed-times';
import { StyleSheet } from 'react-native';
import { Badge, Row, Text } from '../../components';
import { useMoney } from '../../contexts/useMoney';
import { space } from '../../styles';
import { SettleButtons, useReadyPrice } from '../price-requests/SettleButtons';
import { usePricing } from '../price-requests/usePricing';
import { arrivalLook } from '../price-requests/words';
import { TableRow } from './TableRow';

/** Work that is not on the quote until the controller gives it a price. */
export function RequestRow({ request, item }: { request: PriceRequest; item: VhcItem }) {
  const money = useMoney();
  const { dealership, today } = usePricing();
  const ready = useReadyPrice(request);
  const { note, parts, labourMinutes } = request;
  return (
    <TableRow
      work={
        <>
          <Text>{parts?.part ?? `Price wanted for “${note}”`}</Text>
          {parts && (
            <Text variant="small" tone="quiet">
              {`Asked for as “${note}” · parts said ${money(parts.price)} at ${clockTimeAt(parts.at, dealership.timeZone)}`}
            </Text>
          )}
        </>
      }
      hours={labourMinutes !== null && <Text tabular>{formatHours(labourMinutes)}</Text>}
      parts={
        parts ? (
          <Badge {...arrivalLook(parts.availableOn, today)} />
        ) : (
          <Badge icon="hourglass" label="With parts" />
        )
      }
      price={
        ready && (
          <Text variant="strong" tabular>
            {money(ready.total)}
          </Text>
        )
      }
    >
      <Row wrap style={styles.answers}>
        <SettleButtons request={request} item={item} />
      </Row>
    </TableRow>
  );
}

const styles = StyleSheet.create({ answers: { justifyContent: 'flex-end', paddingVertical: space.sm } });
