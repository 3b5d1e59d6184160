import { ActivityIndicator, Animated, View } from 'react-native';
import { Button, Icon, Stack, Text } from '../../components';
import { radius, themedStyles, useTheme } from '../../styles';
import { EXAMPLE } from './words';

const TITLES = { starting: 'Getting ready…', listening: 'Listening…', thinking: 'One moment…' };

interface Props {
  stage: keyof typeof TITLES;
  /** From 0 to 1. It moves the halo without a render. */
  level: Animated.Value;
  /** A number from today's list, to show how one is said. */
  exampleRef?: string;
  onFinish: () => void;
}

export function Listening({ stage, level, exampleRef, onFinish }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  const listening = stage === 'listening';
  const scale = level.interpolate({ inputRange: [0, 1], outputRange: [0.72, 1] });
  return (
    <Stack>
      <View aria-hidden style={styles.stage}>
        {listening && <Animated.View style={[styles.halo, { transform: [{ scale }] }]} />}
        <View style={[styles.disc, !listening && { backgroundColor: colours.quiet }]}>
          {stage === 'thinking' ? (
            <ActivityIndicator size="large" color={colours.onFill} />
          ) : (
            <Icon name="mic" size={40} tone="onFill" />
          )}
        </View>
      </View>
      <Text role="status" aria-live="polite" variant="heading" centred>
        {TITLES[stage]}
      </Text>
      <Text tone="quiet" centred>
        {exampleRef ? EXAMPLE.replace(', ', `, “clock on job ${exampleRef}”, `) : EXAMPLE}
      </Text>
      <Button variant="plain" label="I’ve finished speaking" disabled={!listening} onPress={onFinish} />
    </Stack>
  );
}

const HALO = 144;
const DISC = 88;

const useStyles = themedStyles(({ colours }) => ({
  stage: { height: HALO, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: HALO,
    height: HALO,
    borderRadius: radius.pill,
    backgroundColor: colours.action,
    opacity: 0.2,
  },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.action,
  },
}));
