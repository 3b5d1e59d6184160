import type { OfferedLine } from '@workshop/core/api/offer-records';
import { linesOffered, type Quoted } from '@workshop/core/quote/pricing';
import { lineName } from '@workshop/core/report/offer';
import { lineDetail } from '@workshop/core/report/words';
import { View } from 'react-native';
import { CheckRow, ListRow } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { LinePrice } from './LinePrice';

interface Props {
  finding: Quoted & { label: string };
  /** All the job's offered and approved work, which an option may overlap. */
  beside: OfferedLine[];
  lineIds: readonly string[];
  onChange: (lineIds: string[]) => void;
}

/** A finding's choices, of which one is taken, and its extras. Nothing, if it has neither. */
export function OptionPicker({ finding, beside, lineIds, onChange }: Props) {
  const { currency } = useProfile().dealership;
  const [choices, extras] = [linesOffered(finding, 'choice'), linesOffered(finding, 'extra')];
  if (choices.length + extras.length === 0) return null;
  const without = (lines: OfferedLine[]) => lineIds.filter((id) => !lines.some((line) => line.id === id));
  const described = (line: OfferedLine) => ({
    detail: lineDetail(line, beside, currency),
    right: <LinePrice line={line} />,
  });
  return (
    <View role="group" aria-label={`Options for ${finding.label}`}>
      {choices.map((line) => {
        const chosen = lineIds.includes(line.id);
        return (
          <ListRow
            key={line.id}
            {...described(line)}
            role="radio"
            aria-checked={chosen}
            title={lineName(line)}
            icon={chosen ? 'radio-button-on' : 'radio-button-off'}
            iconTone={chosen ? 'ok' : 'quiet'}
            onPress={() => onChange([...without(choices), line.id])}
          />
        );
      })}
      {extras.map((line) => (
        <CheckRow
          key={line.id}
          {...described(line)}
          label={lineName(line)}
          value={lineIds.includes(line.id)}
          onChange={(taken) => onChange(taken ? [...lineIds, line.id] : without([line]))}
        />
      ))}
    </View>
  );
}
