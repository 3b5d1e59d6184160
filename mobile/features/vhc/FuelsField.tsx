import { fuels, type Fuel } from '@workshop/core/api/vhc-template';
import { CheckRow, Field } from '../../components';

const fuelWords: Record<Fuel, string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  hybrid: 'Hybrid',
  electric: 'Electric',
};

interface Props {
  hint: string;
  value: Fuel[];
  onChange: (value: Fuel[]) => void;
}

export function FuelsField({ hint, value, onChange }: Props) {
  return (
    <Field label="Only for these fuels" hint={hint}>
      {fuels.map((fuel) => (
        <CheckRow
          key={fuel}
          label={fuelWords[fuel]}
          value={value.includes(fuel)}
          onChange={(ticked) =>
            onChange(fuels.filter((each) => (each === fuel ? ticked : value.includes(each))))
          }
        />
      ))}
    </Field>
  );
}
