import type { MenuItem } from '@workshop/core/api/menu';
import { useState } from 'react';
import { BackHeader, Button, Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { MenuItemSheet } from '../features/menu/MenuItemSheet';
import { MenuList } from '../features/menu/MenuList';

export function AdminMenuScreen() {
  const menu = useServerData('listMenuItems', {});
  const [editing, setEditing] = useState<{ item?: MenuItem }>();
  return (
    <Screen
      scroll={false}
      header={<BackHeader title="Menu items" caption="Prices as the customer sees them" />}
      footer={<Button icon="add" label="Add a menu item" onPress={() => setEditing({})} />}
    >
      <Loaded query={menu}>
        {(items) => <MenuList menu={items} onOpen={(item) => setEditing({ item })} />}
      </Loaded>
      {editing && <MenuItemSheet item={editing.item} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
