import type { Measurement } from '@workshop/core/api/offer-records';
import { formatReading, gaugeLayout, limitSentence } from '@workshop/core/vhc/gauge';
import { gaugeColours } from '@workshop/core/look/palette';
import { View } from 'react-native';
import { Stack, Text } from '../../components';
import { themedStyles } from '../../styles';

export function Gauge({ measurement }: { measurement: Measurement }) {
  const styles = useStyles();
  const layout = measurement.limits && gaugeLayout(measurement.value, measurement.limits);
  return (
    <Stack gap="xs">
      {layout && (
        <View aria-hidden style={styles.gauge}>
          <View style={styles.bands}>
            <View style={{ flex: layout.urgentEnd, backgroundColor: gaugeColours.urgent }} />
            <View
              style={{
                flex: layout.recommendedEnd - layout.urgentEnd,
                backgroundColor: gaugeColours.recommended,
              }}
            />
            <View style={{ flex: 100 - layout.recommendedEnd, backgroundColor: gaugeColours.ok }} />
          </View>
          <View style={[styles.marker, { left: `${layout.marker}%` }]} />
        </View>
      )}
      <Text variant="small" tone="quiet">
        <Text variant="label">Measured {formatReading(measurement.value, measurement.unit)}. </Text>
        {limitSentence(measurement)}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  gauge: { height: 22, justifyContent: 'center' },
  bands: { height: 10, flexDirection: 'row', borderRadius: 2, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colours.text,
  },
}));
