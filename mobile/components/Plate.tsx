import { vehicleLabel, type VehicleIdentity } from '@workshop/core/vehicles/label';
import { View } from 'react-native';
import { fonts, space, themedStyles } from '../styles';
import { Text } from './Text';

/** A car with no plate is named in the same place, but not in a plate's yellow. */
export function Plate({ vehicle }: { vehicle: VehicleIdentity }) {
  const styles = useStyles();
  return (
    <View style={styles.hug}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={vehicle.registration ? styles.plate : styles.unregistered}
      >
        {vehicleLabel(vehicle)}
      </Text>
    </View>
  );
}

const shape = {
  fontFamily: fonts.bold,
  letterSpacing: 0.4,
  paddingHorizontal: space.sm,
  paddingVertical: 2,
  borderRadius: 5,
  overflow: 'hidden',
} as const;

const useStyles = themedStyles(({ colours }) => ({
  hug: { flexDirection: 'row' },
  plate: { ...shape, backgroundColor: colours.plate, color: colours.onPlate },
  unregistered: { ...shape, backgroundColor: colours.line, color: colours.text },
}));
