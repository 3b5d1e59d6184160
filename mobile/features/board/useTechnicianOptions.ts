import { useServerData } from '../../contexts/serverData';

/** The technicians who can be given work, as a select's options. */
export function useTechnicianOptions() {
  const staff = useServerData('listStaff', {});
  const options = (staff.data ?? [])
    .filter(({ role, active }) => role === 'technician' && active)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  return { options, staff };
}
