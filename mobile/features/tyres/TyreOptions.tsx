import type { MenuItem } from '@workshop/core/api/menu';
import { dotted } from '@workshop/core/jobs/words';
import { chargeFor } from '@workshop/core/quote/money';
import { isShort, stockWords, type Tier, tiers, tierWords, tyreMake } from '@workshop/core/tyres/list';
import { priceAlignment } from '@workshop/core/tyres/quote';
import { tyresOfGrade, type WornTyre } from '@workshop/core/tyres/worn';
import { CheckRow, SectionHeading, Stack, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useMoney } from '../../contexts/useMoney';
import type { Tick } from './useTyreQuote';

interface Props {
  wheels: WornTyre[];
  alignment?: MenuItem;
  tick: Tick;
}

export function TyreOptions({ wheels, alignment, tick }: Props) {
  const { dealership } = useProfile();
  const money = useMoney();
  return (
    <>
      <Stack gap="none">
        <SectionHeading minor title="The customer chooses one" />
        {tiers.map((tier) => (
          <Grade key={tier} {...{ tier, wheels, tick }} />
        ))}
      </Stack>
      {alignment && (
        <Stack gap="none">
          <SectionHeading minor title="Optional extra" />
          <CheckRow
            {...tick('alignment')}
            last
            label={alignment.name}
            detail="Charged once"
            right={
              <Text variant="strong" tabular>
                {money(priceAlignment(alignment, dealership).priceTotal)}
              </Text>
            }
          />
        </Stack>
      )}
    </>
  );
}

/** A grade has two tyres where the axles differ. */
function Grade({ tier, wheels, tick }: Props & { tier: Tier }) {
  const { dealership } = useProfile();
  const money = useMoney();
  const tyres = tyresOfGrade(wheels, tier);
  if (tyres.length === 0) return null;
  const details = tyres.map(({ tyre, needed }) =>
    dotted(
      needed < wheels.length && tyre.size,
      tyreMake(tyre),
      `${stockWords(tyre, needed)}${isShort(tyre, needed) ? ', so another visit is needed' : ''}`,
    ),
  );
  return (
    <CheckRow
      {...tick(tier)}
      label={tierWords[tier]}
      detail={details.join('\n')}
      right={
        <Text variant="strong" tabular>
          {tyres.map(({ tyre }) => money(chargeFor(tyre.price, dealership).total)).join('\n')}
        </Text>
      }
    />
  );
}
