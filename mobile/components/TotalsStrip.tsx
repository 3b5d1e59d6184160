import { View } from 'react-native';
import { maxWidth, space, themedStyles, type Tone } from '../styles';
import { Text } from './Text';

interface Total {
  label: string;
  value: string | number;
  tone?: Tone;
}

export function TotalsStrip({ totals }: { totals: readonly Total[] }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        {totals.map(({ label, value, tone = 'action' }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.total}>
            <Text variant="figure" tone={tone} centred>
              {value}
            </Text>
            <Text variant="caption" tone="quiet" centred>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { borderBottomWidth: 1, borderColor: colours.line },
  row: {
    width: '100%',
    maxWidth: maxWidth.page,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    gap: space.xs,
  },
  total: { flex: 1 },
}));
