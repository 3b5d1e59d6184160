import { MOST_STOCK_MATCHES, type StockItem } from '@workshop/core/api/parts';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useDebounce } from 'use-debounce';
import {
  EmptyState,
  IconButton,
  ListRow,
  Loaded,
  Notice,
  Row,
  SearchField,
  Sheet,
  sheetListProps,
  Stack,
} from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useIsOnline } from '../../contexts/session';
import { partFacts } from './useParts';

const TYPING_PAUSE = 200;
const LONGEST_SEARCH = 100;

interface Props {
  title: string;
  onPick: (item: StockItem) => void;
  onScan?: () => void;
  onClose: () => void;
}

export function StockSearchSheet({ title, onPick, onScan, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const [q] = useDebounce(typed.trim().slice(0, LONGEST_SEARCH), TYPING_PAUSE);
  const results = useServerData('searchStock', { query: { q } }, { enabled: q !== '', keepPrevious: true });
  const online = useIsOnline();
  const header = (
    <Row>
      <Stack grow>
        <SearchField label="Search stock" value={typed} onChangeText={setTyped} />
      </Stack>
      {onScan && (
        <IconButton variant="filled" icon="barcode-outline" label="Scan a barcode" onPress={onScan} />
      )}
    </Row>
  );
  return (
    <Sheet title={title} header={header} scroll={false} onClose={onClose}>
      {!online && !results.data ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="Searching stock needs a connection"
          message={
            onScan &&
            'Parts that are prepared for this job can still be issued: scan one, or tap it in the list.'
          }
        />
      ) : q === '' ? (
        <EmptyState
          icon="cube-outline"
          title="Find a part"
          message="Type a part number, a barcode or a few words of its description."
        />
      ) : (
        <Loaded query={results}>
          {(items) => (
            <FlatList
              {...sheetListProps}
              data={items}
              keyExtractor={({ partNumber }) => partNumber}
              ListEmptyComponent={
                <EmptyState
                  icon="search"
                  title="Part not found"
                  message="Try fewer words, or ask the parts team in a note."
                />
              }
              ListFooterComponent={
                items.length < MOST_STOCK_MATCHES ? null : (
                  <Notice message={`These are the best ${items.length}. Type more to narrow them.`} />
                )
              }
              renderItem={({ item }) => (
                <ListRow title={item.description} detail={partFacts(item)} onPress={() => onPick(item)} />
              )}
            />
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
