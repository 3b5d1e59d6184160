import type { TemplateItem } from '@workshop/core/api/vhc-template';
import { groupsOf } from '@workshop/core/vhc/findings';

const inGroupOrder = (items: TemplateItem[]) => groupsOf(items).flatMap((group) => group.items);

function movedUp<Entry>(entries: Entry[], index: number): Entry[] {
  if (index < 1) return entries;
  const pair = entries.slice(index - 1, index + 1).reverse();
  return [...entries.slice(0, index - 1), ...pair, ...entries.slice(index + 1)];
}

export const withItemUp = (items: TemplateItem[], key: string): TemplateItem[] =>
  groupsOf(items).flatMap((group) =>
    movedUp(
      group.items,
      group.items.findIndex((item) => item.key === key),
    ),
  );

export function withGroupUp(items: TemplateItem[], name: string): TemplateItem[] {
  const groups = groupsOf(items);
  const index = groups.findIndex((group) => group.name === name);
  return movedUp(groups, index).flatMap((group) => group.items);
}

export const withGroupRenamed = (items: TemplateItem[], from: string, to: string) =>
  inGroupOrder(items.map((item) => (item.group === from ? { ...item, group: to } : item)));

export const withoutItem = (items: TemplateItem[], key: string) => items.filter((item) => item.key !== key);

/** An item keeps its place, unless it is new to its group: then it goes to that group's end. */
export function withItem(items: TemplateItem[], given: TemplateItem): TemplateItem[] {
  const sameName = items.find(
    ({ key, group }) => key !== given.key && group.toLowerCase() === given.group.toLowerCase(),
  );
  const saved = { ...given, group: sameName?.group ?? given.group };
  const stays = items.some(({ key, group }) => key === saved.key && group === saved.group);
  if (stays) return items.map((item) => (item.key === saved.key ? saved : item));
  return inGroupOrder([...withoutItem(items, saved.key), saved]);
}
