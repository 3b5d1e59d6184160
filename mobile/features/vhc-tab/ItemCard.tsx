import type { VhcItem, VhcStatus } from '@workshop/core/api/vhc-records';
import { isFinding, statusWords } from '@workshop/core/vhc/findings';
import { editErrors } from '@workshop/core/vhc/edits';
import { lacksReading } from '@workshop/core/vhc/measurement';
import { View } from 'react-native';
import { Badge, Card, Icon, IconButton, Row, Segmented, Text, toast, Touchable } from '../../components';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';
import { PhotoStrip } from '../photos/PhotoStrip';
import { QuotedWork } from '../quote/QuotedWork';
import { QuoteTyresButton } from '../tyres/QuoteTyresButton';
import { askForMore } from './askForMore';
import { useInspection } from '../vhc/inspection';
import { lastVisitWords, lateWords, measurementWords } from './itemWords';
import { OneReading, ThreeReadings } from './ReadingFields';
import { statusLook, statusOption } from '../vhc/statusLook';
import { useReadings } from './useReadings';
import { ItemRequests } from '../price-requests/ItemRequests';

const choices = (['ok', 'recommended', 'urgent'] as const).map(statusOption);

interface Props {
  item: VhcItem;
  /** "Set all items" has just led here. */
  pointedOut: boolean;
}

export function ItemCard({ item, pointedOut }: Props) {
  const actions = useInspection();
  const styles = useStyles();
  const { label, status, gauge } = item;
  const readings = useReadings(item, (changes) => actions.edit(item, changes));

  async function choose(chosen: VhcStatus) {
    const refusal = editErrors(item, { status: chosen }).status;
    if (refusal) return toast(refusal, { tone: 'recommended' });
    // Folding the card would hide a refused reading before it was put right.
    if (chosen === 'ok') actions.holdOpen(item, Boolean(readings.error));
    await readings.commit({ status: chosen });
  }

  const fields = gauge && {
    label,
    unit: gauge.unit,
    readings,
    // A card must not fold under the technician's thumb because a reading came out OK.
    onFocus: () => actions.holdOpen(item, true),
  };
  const lastVisit = lastVisitWords(item);
  const hint = readings.error ?? measurementWords(item);
  return (
    <Card aria-label={label} stripe={statusLook[status].tone} style={pointedOut && styles.pointedOut}>
      <Row style={!gauge || gauge.threeReadings ? styles.tightTitle : null}>
        <View style={styles.title}>
          <Text variant="strong">{label}</Text>
          {lastVisit && (
            <Text variant="caption" tone="quiet">
              {lastVisit}
            </Text>
          )}
        </View>
        {fields && !gauge.threeReadings && <OneReading {...fields} />}
        <IconButton
          icon="ellipsis-vertical"
          label={`More for ${label}`}
          tone="quiet"
          onPress={() => askForMore(item, actions)}
          style={styles.more}
        />
      </Row>
      {fields && gauge.threeReadings && <ThreeReadings {...fields} />}
      {hint && (
        <Text
          role={readings.error ? 'alert' : undefined}
          variant="small"
          tone={readings.error || (status !== 'unset' && lacksReading(item)) ? 'urgent' : 'quiet'}
          style={!gauge?.threeReadings && styles.underField}
        >
          {hint}
        </Text>
      )}
      <Segmented<VhcStatus>
        hideLabel
        label={`${label} status`}
        options={choices}
        value={status}
        onChange={choose}
      />
      {(status === 'not_checked' || item.changedAfter) && (
        <Row wrap>
          {status === 'not_checked' && <Badge label={statusWords[status]} {...statusLook[status]} />}
          {item.changedAfter && <Badge label={lateWords[item.changedAfter]} tone="recommended" icon="flag" />}
        </Row>
      )}
      {(status !== 'unset' || item.note) && <Evidence item={item} />}
      <QuoteTyresButton item={item} />
      {(isFinding(status) || item.quoteLines.length > 0) && (
        <QuotedWork item={item}>
          <ItemRequests item={item} />
        </QuotedWork>
      )}
    </Card>
  );
}

function Evidence({ item }: { item: VhcItem }) {
  const actions = useInspection();
  const styles = useStyles();
  const skipped = item.status === 'not_checked';
  return (
    <Row wrap>
      <Touchable
        aria-label={item.note ? `${skipped ? 'Reason' : 'Note'}: ${item.note}` : 'Add a note'}
        onPress={() => actions.openSheet(skipped ? 'notChecked' : 'note', item)}
        style={styles.note}
      >
        <Icon name="create-outline" size={18} tone={item.note ? 'quiet' : 'action'} />
        <Text variant={item.note ? 'small' : 'label'} tone={item.note ? 'text' : 'action'} grow>
          {item.note ?? 'Add a note'}
        </Text>
      </Touchable>
      {!skipped && <PhotoStrip item={item} editable />}
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  pointedOut: { borderColor: colours.action, boxShadow: `0 0 0 2px ${colours.action}` },
  title: { flex: 1 },
  // The "more" button is taller than the title beside it, and may reach into the card's padding.
  tightTitle: { marginTop: -space.md, marginBottom: -space.xs },
  more: { marginLeft: -space.sm, marginRight: -space.lg },
  underField: { textAlign: 'right', marginTop: -space.xs },
  note: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
}));
