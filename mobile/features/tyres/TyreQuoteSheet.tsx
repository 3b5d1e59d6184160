import type { Job } from '@workshop/core/api/jobs';
import type { Vhc, VhcItem } from '@workshop/core/api/vhc-records';
import { counted } from '@workshop/core/text/plural';
import { useState } from 'react';
import { Button, Sheet } from '../../components';
import { useMoney } from '../../contexts/useMoney';
import { useInspection } from '../vhc/inspection';
import { quoteTyres } from './intents';
import { NoMatch } from './NoMatch';
import { SizeCard } from './SizeCard';
import { TyreOptions } from './TyreOptions';
import { useTyreQuote } from './useTyreQuote';
import { WornWheels } from './WornWheels';

interface Props {
  job: Job;
  vhc: Vhc;
  /** The tyre whose card opened the sheet. */
  item: VhcItem;
  shortlists: Record<string, string>;
  onChangeSize: () => void;
}

export function TyreQuoteSheet({ job, vhc, item, shortlists, onChangeSize }: Props) {
  const { enqueue, mayTakeOff, closeSheet } = useInspection();
  const money = useMoney();
  const { worn, wheels, alignment, tick, quotes, price, displaced } = useTyreQuote(job, vhc, shortlists);
  const [saving, setSaving] = useState(false);
  const unmatched = wheels.filter(({ tyres }) => tyres.length === 0);
  const hasMatch = unmatched.length < wheels.length;

  async function offer() {
    setSaving(true);
    if ((await mayTakeOff(displaced)) && (await enqueue(quoteTyres(job.id, quotes)))) closeSheet();
    else setSaving(false);
  }

  const label = quotes.length
    ? `Offer ${counted(quotes.length, 'tyre')}, ${price.from ? 'from ' : ''}${money(price.total)}`
    : 'Tick a grade to offer';
  return (
    <Sheet
      title="Quote tyres"
      caption="Prices for each tyre, fitted, with VAT"
      onClose={closeSheet}
      footer={hasMatch && <Button label={label} disabled={!quotes.length} busy={saving} onPress={offer} />}
    >
      <SizeCard sizes={vhc.tyreSizes} onPress={onChangeSize} />
      <WornWheels {...{ worn, tick, displaced }} sizes={vhc.tyreSizes} />
      <NoMatch wheels={unmatched} openedOn={item} shortlists={shortlists} />
      {hasMatch && <TyreOptions {...{ wheels, alignment, tick }} />}
    </Sheet>
  );
}
