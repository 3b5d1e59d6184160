import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Text, TONE_ICONS, useIsCramped } from '../../components';
import { useToday } from '../../contexts/useTick';
import { space } from '../../styles';
import { detailLabels, detailNames, detailsAsTyped, type ShownVehicle } from './forms';

interface Props {
  vehicle: ShownVehicle;
  /** Under the details: a notice, or buttons. */
  children?: ReactNode;
}

export function VehicleCard({ vehicle, children }: Props) {
  const today = useToday();
  const { fuelType, ...rest } = detailsAsTyped(vehicle);
  const details = { ...rest, fuelType: fuelType.charAt(0).toUpperCase() + fuelType.slice(1) };
  const cramped = useIsCramped();
  return (
    <Card aria-label="Vehicle">
      <View style={styles.facts}>
        {detailNames.map((name) => (
          <View
            key={name}
            accessible
            testID={`vehicle-${name}`}
            style={[styles.fact, cramped && styles.half]}
          >
            <Text variant="caption" tone="quiet">
              {detailLabels[name]}
            </Text>
            <Text variant="label" tone={details[name] ? 'text' : 'quiet'}>
              {details[name] || '–'}
            </Text>
          </View>
        ))}
      </View>
      {vehicle.vin ? (
        <View accessible testID="vehicle-vin">
          <Text variant="caption" tone="quiet">
            VIN
          </Text>
          <Text variant="label" selectable>
            {vehicle.vin}
          </Text>
        </View>
      ) : null}
      {vehicle.motExpiry && vehicle.motExpiry < today ? (
        <Row>
          <Badge label="MOT date on record has passed" tone="urgent" icon={TONE_ICONS.urgent} />
        </Row>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { width: '33.3%', minWidth: 88, flexGrow: 1, paddingRight: space.xs },
  half: { width: '50%' },
});
