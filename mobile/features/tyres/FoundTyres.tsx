import { useNavigation } from '@react-navigation/native';
import type { ListedTyre } from '@workshop/core/api/tyres';
import { dotted } from '@workshop/core/jobs/words';
import { recordsInWords } from '@workshop/core/text/import-summary';
import { stockWords, tierWords, tyreMake } from '@workshop/core/tyres/list';
import { writeSidewall } from '@workshop/core/tyres/size';
import { Badge, Button, EmptyState, ListRow, Stack, Text } from '../../components';
import { useMoney } from '../../contexts/useMoney';

interface Props {
  count: number;
  tyres: ListedTyre[];
  searched: boolean;
}

export function FoundTyres({ count, tyres, searched }: Props) {
  const navigation = useNavigation();
  const money = useMoney();
  const importButton = (
    <Button label="Import a tyre list" variant="plain" onPress={() => navigation.navigate('AdminImports')} />
  );
  if (count === 0) {
    return searched ? (
      <EmptyState
        icon="search"
        title="Nothing matches"
        message="Try a size, such as 205/55 R16, or a brand."
      />
    ) : (
      <EmptyState
        icon="disc-outline"
        title="No tyres yet"
        message="Import your list, and technicians can offer three grades for every worn tyre at once."
      >
        {importButton}
      </EmptyState>
    );
  }
  return (
    <>
      <Text variant="small" tone="quiet">
        {recordsInWords('tyres', count)}
        {count > tyres.length && `. These are the first ${tyres.length}; search for the others.`}
      </Text>
      <Stack gap="none">
        {tyres.map((tyre) => (
          <ListRow
            key={tyre.id}
            title={dotted(writeSidewall(tyre), tierWords[tyre.tier])}
            detail={dotted(tyreMake(tyre), stockWords(tyre), `${tyre.labourMinutes}\u00a0min`)}
            right={
              tyre.active ? (
                <Text variant="strong" tabular>
                  {money(tyre.priceTotal)}
                </Text>
              ) : (
                <Badge label="Not offered" />
              )
            }
          />
        ))}
      </Stack>
      {importButton}
    </>
  );
}
