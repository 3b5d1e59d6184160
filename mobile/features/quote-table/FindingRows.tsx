import type { VhcItem } from '@workshop/core/api/vhc-records';
import { dotted } from '@workshop/core/jobs/words';
import { waitingRequests } from '@workshop/core/quote/price-request';
import type { TakenLine } from '@workshop/core/quote/pricing';
import { whyFree } from '@workshop/core/quote/why-free';
import { mayNeedTyre } from '@workshop/core/tyres/worn';
import { statusWords } from '@workshop/core/vhc/findings';
import { formatReading } from '@workshop/core/vhc/gauge';
import { View } from 'react-native';
import { Badge, Button, IconButton, Row, Text, Touchable, useIsWide } from '../../components';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';
import { PhotoStrip } from '../photos/PhotoStrip';
import { QuoteTyresButton } from '../tyres/QuoteTyresButton';
import { useInspection } from '../vhc/inspection';
import { statusLook } from '../vhc/statusLook';
import { LineRow } from './LineRow';
import { RequestRow } from './RequestRow';
import { TableRow } from './TableRow';

/** `priced` holds the lines that make up the quote's total. */
export function FindingRows({ item, priced }: { item: VhcItem; priced: TakenLine[] }) {
  const free = new Map(priced.map((taken) => [taken.line.id, whyFree(taken)]));
  const requests = waitingRequests(item);
  return (
    <>
      <FindingHeading item={item} />
      {item.photoIds.length > 0 && <TableRow work={<PhotoStrip item={item} />} />}
      {item.quoteLines.map((line) => (
        <LineRow key={line.id} item={item} line={line} free={free.get(line.id)} />
      ))}
      {requests.map((request) => (
        <RequestRow key={request.id} item={item} request={request} />
      ))}
      {item.quoteLines.length + requests.length === 0 && (
        <TableRow
          work={
            <Text variant="small" tone="quiet">
              No work is quoted, so this is only advice.
            </Text>
          }
        />
      )}
      {mayNeedTyre(item) && (
        <TableRow
          work={
            <Row>
              <QuoteTyresButton item={item} />
            </Row>
          }
        />
      )}
    </>
  );
}

function FindingHeading({ item }: { item: VhcItem }) {
  const styles = useStyles();
  const { openSheet } = useInspection();
  const wide = useIsWide();
  const { label, status, value, unit, note } = item;
  const evidence = dotted(value !== null && formatReading(value, unit), note || 'Add a note');
  const addWork = { icon: 'add', onPress: () => openSheet('menu', item) } as const;
  return (
    <View style={styles.heading}>
      <Touchable
        accessibilityHint="Rewords the note"
        onPress={() => openSheet('note', item)}
        style={styles.words}
      >
        <Row wrap>
          <Badge label={statusWords[status]} {...statusLook[status]} />
          <Text variant="strong" style={styles.wraps}>
            {label}
          </Text>
          <Text variant="small" tone="quiet" style={styles.wraps}>
            {evidence}
          </Text>
        </Row>
      </Touchable>
      {wide ? (
        <Button compact variant="link" label="Add work" {...addWork} />
      ) : (
        <IconButton tone="action" label="Add work" {...addWork} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.raised,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', padding: space.sm },
  wraps: { flexShrink: 1 },
}));
