import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Badge, Button, ListRow, PermissionCard, SettingsCard, Stack } from '../../components';
import { permissions, type Permission } from '../../services/device/permissions';

const checkAll = () =>
  Promise.all(
    permissions.map(async (permission) => ({
      permission,
      // Some browsers cannot say, and asking is then the way to find out.
      answer: await permission.check().catch(() => undefined),
    })),
  );

export function PermissionsCard() {
  const [states, setStates] = useState<Awaited<ReturnType<typeof checkAll>>>([]);
  useEffect(() => {
    const check = () => void checkAll().then(setStates);
    check();
    // The user may be coming back from the phone's settings.
    const returning = AppState.addEventListener('change', (status) => status === 'active' && check());
    return () => returning.remove();
  }, []);

  async function request(asked: Permission) {
    const answer = await asked.request().catch(() => undefined);
    setStates((before) => before.map((each) => (each.permission === asked ? { ...each, answer } : each)));
  }

  const denied = states.some(({ answer }) => answer?.status === 'denied');
  const Frame = denied ? PermissionCard : SettingsCard;
  return (
    <Frame
      icon="lock-open-outline"
      title="Permissions"
      sentence={
        denied ? 'Something that the app uses is not allowed.' : 'What the app may use on this device.'
      }
    >
      <Stack gap="none">
        {states.map(({ permission, answer }, index) => (
          <ListRow
            key={permission.name}
            title={permission.name}
            detail={permission.purpose}
            last={index === states.length - 1}
            actions={
              answer?.granted ? (
                <Badge tone="ok" icon="checkmark-circle" label="Allowed" />
              ) : answer?.status === 'denied' ? (
                <Badge tone="urgent" icon="close-circle" label="Denied" />
              ) : (
                <Button
                  compact
                  variant="plain"
                  label="Allow"
                  aria-label={`Allow ${permission.name.toLowerCase()}`}
                  onPress={() => request(permission)}
                />
              )
            }
          />
        ))}
      </Stack>
    </Frame>
  );
}
