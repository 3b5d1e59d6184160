import type { Job } from '@workshop/core/api/jobs';
import type { Role } from '@workshop/core/api/route';
import { type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { JobTab } from '../../app/navigation/routes';
import { Stack, TabStrip } from '../../components';
import { TOUCH_TARGET } from '../../styles';
import { ChecklistTab } from '../checklist/ChecklistTab';
import { DocumentsTab } from '../documents/DocumentsTab';
import { HistoryTab } from '../history/HistoryTab';
import { PartsTab } from '../parts/PartsTab';
import { useUnreadNotes } from '../parts/UnreadNotes';
import { VhcTab } from '../vhc-tab/VhcTab';

interface Tab {
  key: JobTab;
  label: string;
  Content: ComponentType<{ job: Job }>;
}

const CHECKLIST: Tab = { key: 'checklist', label: 'Checklist', Content: ChecklistTab };
const VHC: Tab = { key: 'vhc', label: 'VHC', Content: VhcTab };
const PARTS: Tab = { key: 'parts', label: 'Parts', Content: PartsTab };
const DOCUMENTS: Tab = { key: 'documents', label: 'Documents', Content: DocumentsTab };
const HISTORY: Tab = { key: 'history', label: 'History', Content: HistoryTab };

const tabsFor = (role: Role): [Tab, ...Tab[]] =>
  role === 'parts' ? [PARTS, DOCUMENTS, HISTORY] : [CHECKLIST, VHC, PARTS, DOCUMENTS, HISTORY];

/** The tab that was asked for, or the role's first. */
export const tabFor = (role: Role, key: JobTab | undefined): Tab =>
  tabsFor(role).find((tab) => tab.key === key) ?? tabsFor(role)[0];

interface Props {
  job: Job;
  role: Role;
  tab: Tab;
  onSelect: (key: JobTab) => void;
}

export function JobTabs({ job, role, tab, onSelect }: Props) {
  const hasNews = useUnreadNotes(job.id).length > 0;
  return (
    <Stack grow gap="none" style={styles.tabs}>
      <TabStrip
        tabs={tabsFor(role).map((each) => ({ ...each, dot: each === PARTS && hasNews }))}
        current={tab.key}
        onSelect={onSelect}
      />
      <Stack grow gap="none" role="tabpanel" aria-label={tab.label}>
        <tab.Content job={job} />
      </Stack>
    </Stack>
  );
}

// On a short screen the open ring can take all but the strip.
const styles = StyleSheet.create({ tabs: { minHeight: TOUCH_TARGET + 1, overflow: 'hidden' } });
