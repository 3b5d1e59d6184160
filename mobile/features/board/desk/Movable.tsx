import type { Job } from '@workshop/core/api/jobs';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components';
import { useCarry, type Carrier } from './useCarry';

/** In a browser, a finger that drags a job would otherwise scroll the board too. */
const NO_SCROLLING = { touchAction: 'none' } as ViewStyle;

interface Props {
  job: Job;
  /** Whose row it is in. */
  from: string | null;
  carrier: Carrier;
  label?: string;
  place?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A press opens the job. A drag, or the up and down keys and then Enter, gives it to someone else. */
export function Movable({ job, from, carrier, label, place, style, children }: Props) {
  const { button, grip, keys } = useCarry(job, from, carrier);
  return (
    <View {...grip} style={[place, NO_SCROLLING]}>
      <Touchable {...keys} ref={button} testID={`job-${job.plannerRef}`} aria-label={label} style={style}>
        {children}
      </Touchable>
    </View>
  );
}
