import type { RestoreReview } from '@workshop/core/api/backups';
import { dotted } from '@workshop/core/jobs/words';
import { roleNames } from '@workshop/core/people/roles';
import { spacePlate } from '@workshop/core/vehicles/plate';
import { EmptyState, Notice, SettingsCard, Text } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { HeldCard } from './HeldCard';
import { missingPeriods } from './restoreWords';

const TO_DO_AGAIN = [
  'Import or add the jobs from that time, with the same numbers and plates, and allocate them as before. Their technicians’ work then comes back.',
  'Record the answers that customers gave. Each technician’s phone lists the health checks that it sent.',
  'Repeat changes made at a desk, such as prices, corrected times, new staff and erased customers.',
];

export function RestoreReviewCards({ review: { restores, held } }: { review: RestoreReview }) {
  const { timeZone } = useProfile().dealership;
  const close = useCommand((call) => call('closeRestoreReview'));
  if (restores.length === 0)
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="Nothing to look over"
        message="No one and nothing is on hold."
      />
    );

  return (
    <>
      <Notice
        tone="recommended"
        title={missingPeriods(restores, timeZone)}
        message="Each phone sends its own work again when its user signs in."
      />
      <HeldCard
        icon="people-outline"
        title="People on hold"
        sentence="Deactivate anyone who has left since the backup. The rest sign in with the password that they had then."
        rows={held.people.map(({ id, displayName, role }) => ({
          id,
          title: displayName,
          detail: roleNames[role],
        }))}
        stopLabel="Deactivate"
        stopMeans="They cannot sign in, and their open jobs need someone else."
        allowLabel="Let these people sign in"
      />
      <HeldCard
        icon="key-outline"
        title="API keys on hold"
        sentence="Revoke any key that was revoked since the backup."
        rows={held.keys.map(({ id, name, ending }) => ({ id, title: name, detail: `Ends ${ending}` }))}
        stopLabel="Revoke"
        stopMeans="Whatever uses this key cannot sync again. This cannot be undone."
        allowLabel="Let these keys work"
      />
      <HeldCard
        icon="link-outline"
        title="Customers’ links on hold"
        sentence="Withdraw any that went to the wrong person, or whose quote has changed since the backup."
        rows={held.links.map(({ id, plannerRef, registration, customerFirstName, customerContact }) => ({
          id,
          title: `Job ${plannerRef}’s link`,
          detail: dotted(spacePlate(registration), customerFirstName, customerContact),
        }))}
        stopLabel="Withdraw"
        stopMeans="It stops working for good. You can send a new one from the job."
        allowLabel="Let these links work"
      />
      <SettingsCard
        icon="create-outline"
        title="Enter again"
        sentence="These do not come back by themselves. The notice stays on the board until you finish."
        button={{ label: 'Finish', icon: 'checkmark', busy: close.isPending, onPress: () => close.mutate() }}
      >
        {TO_DO_AGAIN.map((step, at) => (
          <Text key={step} variant="small">
            {at + 1}. {step}
          </Text>
        ))}
      </SettingsCard>
    </>
  );
}
