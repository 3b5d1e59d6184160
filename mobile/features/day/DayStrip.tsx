import { HOUR } from '@workshop/core/time/calendar';
import { View } from 'react-native';
import { Text } from '../../components';
import { themedStyles } from '../../styles';
import { BLOCK_INKS, type Block } from './blockLook';
import { useBlockStyles } from './useBlockStyles';

/** So that the morning's first minutes do not fill the strip. */
const SHORTEST = 8 * HOUR;
/** As shares of the strip's width on the smallest phone. */
const [LETTER_WIDTH, THINNEST] = [0.03, 0.004];

/** A day from left to right. It is a picture of what the words around it say, so screen readers skip it. */
export function DayStrip({ since, blocks, now }: { since: number; blocks: Block[]; now?: number }) {
  const styles = useStyles();
  const looks = useBlockStyles();
  const length = Math.max(since + SHORTEST, now ?? since, ...blocks.map(({ endedAt }) => endedAt)) - since;
  const percent = (ms: number) => `${(100 * Math.max(0, ms)) / length}%` as const;
  return (
    <View aria-hidden style={styles.strip}>
      {blocks.map(({ startedAt, endedAt, look, label }, index) => {
        const share = (endedAt - startedAt) / length;
        const place = { left: percent(startedAt - since), width: percent(endedAt - startedAt) };
        return (
          share >= THINNEST && (
            <View key={index} style={[styles.block, looks[look], place]}>
              {label && share >= label.length * LETTER_WIDTH ? (
                <Text
                  variant="tag"
                  tone={BLOCK_INKS[look]}
                  numberOfLines={1}
                  allowFontScaling={false}
                  centred
                >
                  {label}
                </Text>
              ) : null}
            </View>
          )
        );
      })}
      {now !== undefined && <View style={[styles.now, { left: percent(now - since) }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { height: 30, borderRadius: 6, backgroundColor: colours.quietTint },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 6,
  },
  now: { position: 'absolute', top: -4, bottom: -4, width: 2, marginLeft: -1, backgroundColor: colours.text },
}));
