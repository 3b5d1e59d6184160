import { LONGEST_TYRE_SEARCH } from '@workshop/core/api/tyres';
import { SEARCH_PAUSE_MS } from '@workshop/core/quote/menu';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { BackHeader, Loaded, Screen, SearchField } from '../components';
import { useServerData } from '../contexts/serverData';
import { FoundTyres } from '../features/tyres/FoundTyres';

export function AdminTyresScreen() {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim().slice(0, LONGEST_TYRE_SEARCH), SEARCH_PAUSE_MS);
  const found = useServerData('searchTyres', { query: { search } }, { keepPrevious: true });
  return (
    <Screen header={<BackHeader title="Tyres" caption="Fitted prices, with VAT" />}>
      <SearchField label="Size, brand or pattern" value={typed} onChangeText={setTyped} />
      <Loaded query={found}>{(result) => <FoundTyres {...result} searched={search !== ''} />}</Loaded>
    </Screen>
  );
}
