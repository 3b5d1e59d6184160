import type { LinePlace } from '@workshop/core/api/offer-records';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { replaceableLines } from '@workshop/core/quote/lines';
import { possibleAlternatives, takesChoice } from '@workshop/core/quote/offering';
import { lineName, workName } from '@workshop/core/report/offer';
import { ask } from '../../components';

/** Finds what a new choice is chosen against, asking only if it could be several lines. */
export async function askWhichAlternative(item: VhcItem, name: string): Promise<LinePlace | undefined> {
  const lines = possibleAlternatives(item);
  if (lines.length < 2) return { offeredAs: 'choice', alternativeTo: lines[0]?.id };
  return ask<LinePlace>({
    title: 'A choice with which line?',
    message: `The customer takes either “${name}” or that line.`,
    choices: lines.map((line) => ({
      value: { offeredAs: 'choice', alternativeTo: line.id },
      label: lineName(line),
      variant: 'plain',
    })),
  });
}

/** The first is the prominent one. A hasty choice loses no line, and sells nothing twice. */
const ways = [
  { value: 'choice', label: 'A choice: they pick one' },
  { value: 'needed', label: 'Needed as well' },
  { value: 'extra', label: 'An optional extra' },
  { value: 'replace', label: 'Replace what is there' },
] as const;

/** How new work stands beside a finding's other lines. A first line asks nothing, and cancelling gives nothing. */
export async function askHowOffered(item: VhcItem, name: string): Promise<LinePlace | undefined> {
  const lines = replaceableLines(item);
  if (lines.length === 0) return {};
  const way = await ask({
    title: `How is “${name}” offered?`,
    message: `${item.label} already has: ${workName({ lines })}.`,
    choices: ways.filter(({ value }) => value !== 'choice' || takesChoice(item)),
  });
  if (way === 'choice') return askWhichAlternative(item, name);
  if (way === 'replace') return { replaces: lines.map(({ id }) => id) };
  return way && { offeredAs: way };
}
