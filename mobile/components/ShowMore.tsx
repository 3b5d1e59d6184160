import { LONGEST_LIST } from '@workshop/core/api/fields';
import { useState } from 'react';
import { Button } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

/** How much of a long list to ask for. `limit` is left out at first, so that the stored read serves. */
export function useListLimit(firstPage: number) {
  const [limit, setLimit] = useState<number>();
  const most = limit ?? firstPage;
  return { limit, most, raise: () => setLimit(Math.min(most * 2, LONGEST_LIST)) };
}

export type ListLimit = ReturnType<typeof useListLimit>;

/** Goes under a list, and says so if the list was cut short. */
export function ShowMore({ shown, limit }: { shown: number; limit: ListLimit }) {
  if (shown < limit.most) return null;
  return (
    <Stack gap="none" align="center">
      <Text variant="small" tone="quiet">
        These are the first {shown.toLocaleString('en-GB')}.
      </Text>
      {shown < LONGEST_LIST && <Button compact variant="link" label="Show more" onPress={limit.raise} />}
    </Stack>
  );
}
