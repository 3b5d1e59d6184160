import { SEARCH_PAUSE_MS } from '@workshop/core/quote/menu';
import { useDebouncedCallback } from 'use-debounce';
import { createStore, useStore } from 'zustand';
import { SearchField } from '../../components';

/** Held outside React, so that a keystroke renders only the field, and a search only the list. */
export const createMenuSearch = () => createStore(() => ({ typed: '', search: '' }));
export type MenuSearch = ReturnType<typeof createMenuSearch>;

export function MenuSearchField({ store }: { store: MenuSearch }) {
  const typed = useStore(store, (state) => state.typed);
  const searchSoon = useDebouncedCallback((search: string) => store.setState({ search }), SEARCH_PAUSE_MS);
  function change(text: string) {
    searchSoon(text.trim());
    store.setState({ typed: text });
  }
  return <SearchField label="Search the menu" value={typed} onChangeText={change} />;
}
