import type { Member } from '@workshop/core/api/staff';
import { dotted } from '@workshop/core/jobs/words';
import { roleNames } from '@workshop/core/people/roles';
import { useState } from 'react';
import {
  BackHeader,
  Badge,
  Button,
  ListRow,
  Loaded,
  Screen,
  SectionHeading,
  Stack,
  useAddressBreaks,
} from '../components';
import { useServerData } from '../contexts/serverData';
import { AddStaffSheet } from '../features/admin/AddStaffSheet';
import { MemberSheet } from '../features/admin/MemberSheet';

export function AdminStaffScreen() {
  const staff = useServerData('listStaff', {});
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const withBreaks = useAddressBreaks();
  const open = staff.data?.find(({ id }) => id === openId);

  const rows = (members: Member[]) =>
    members.map(({ id, displayName, email, role, active, plannerCode }) => (
      <ListRow
        key={id}
        title={displayName}
        detail={dotted(withBreaks(email), plannerCode && `Code ${plannerCode}`)}
        right={<Badge label={roleNames[role]} tone={active ? 'action' : 'quiet'} />}
        onPress={() => setOpenId(id)}
      />
    ));

  return (
    <Screen
      header={<BackHeader title="Staff" />}
      footer={<Button icon="person-add-outline" label="Add a person" onPress={() => setAdding(true)} />}
    >
      <Loaded query={staff}>
        {(members) => {
          const deactivated = members.filter(({ active }) => !active);
          return (
            <>
              <Stack gap="none">{rows(members.filter(({ active }) => active))}</Stack>
              {deactivated.length > 0 && <SectionHeading minor title="Deactivated" />}
              <Stack gap="none">{rows(deactivated)}</Stack>
            </>
          );
        }}
      </Loaded>
      {adding && <AddStaffSheet onClose={() => setAdding(false)} />}
      {open && <MemberSheet member={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
