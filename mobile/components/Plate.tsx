import { spacePlate } from '@workshop/core/vehicles/plate';
import { memo } from 'react';
import { View } from 'react-native';
import { fonts, space, themedStyles } from '../styles';
import { Text } from './Text';

export const Plate = memo(function Plate({ registration }: { registration: string }) {
  const styles = useStyles();
  return (
    <View style={styles.hug}>
      <Text numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.plate}>
        {spacePlate(registration)}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  hug: { flexDirection: 'row' },
  plate: {
    backgroundColor: colours.plate,
    color: colours.onPlate,
    fontFamily: fonts.bold,
    letterSpacing: 0.4,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 5,
    overflow: 'hidden',
  },
}));
