import type { QuoteLine, TyreSizes, VhcItem } from '@workshop/core/api/vhc-records';
import { otherWork } from '@workshop/core/tyres/work';
import { sizeOn } from '@workshop/core/tyres/worn';
import { statusWords } from '@workshop/core/vhc/findings';
import { formatReading } from '@workshop/core/vhc/gauge';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Notice, Row, Stack, Text, Touchable } from '../../components';
import { space, TOUCH_TARGET } from '../../styles';
import { statusLook } from '../vhc/statusLook';
import type { Tick } from './useTyreQuote';

interface Props {
  worn: VhcItem[];
  sizes: TyreSizes | null;
  tick: Tick;
  displaced: QuoteLine[];
}

/** What becomes of the work that a wheel has already. */
function remarksOn(item: VhcItem, { sizes, tick, displaced }: Props): string[] {
  const remarks = otherWork(item).map((line) => {
    if (!tick(item.id).value) return `${item.label} has “${line.name}”. Tick it to offer tyres.`;
    return `${item.label}: “${line.name}” ${displaced.includes(line) ? 'will be replaced' : 'stays as well'}.`;
  });
  const misfit = item.quoteLines.find(({ tyre }) => tyre && tyre.size !== sizeOn(item, sizes)?.size)?.tyre;
  return misfit ? [...remarks, `${item.label} is still quoted in ${misfit.size}.`] : remarks;
}

export function WornWheels(props: Props) {
  const { worn, tick } = props;
  const remarks = worn.flatMap((item) => remarksOn(item, props));
  return (
    <>
      <Row wrap>
        {worn.map((item) => (
          <Wheel key={item.id} item={item} {...tick(item.id)} />
        ))}
      </Row>
      {remarks.length > 0 && <Notice tone="recommended" message={remarks.join('\n')} />}
    </>
  );
}

function Wheel({ item, value, onChange }: { item: VhcItem } & ReturnType<Tick>) {
  const reading = item.value === null ? null : formatReading(item.value, item.unit);
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={[item.label, statusWords[item.status], reading].filter(Boolean).join(', ')}
      onPress={() => onChange(!value)}
      style={styles.wheel}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={26} tone={value ? 'ok' : 'quiet'} />
      <Stack gap="none" align="flex-start" grow>
        <Text variant="small">{item.label.replace(/ tyre$/i, '')}</Text>
        <Badge label={reading ?? statusWords[item.status]} {...statusLook[item.status]} />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wheel: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
