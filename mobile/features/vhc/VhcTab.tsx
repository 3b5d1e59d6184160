import type { Job } from '@workshop/core/api/jobs';
import type { Vhc, VhcItem } from '@workshop/core/api/vhc-records';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Loaded, Stack } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { space } from '../../styles';
import { EarlierWork } from '../follow-ups/EarlierWork';
import { ReportStatus } from '../report/ReportStatus';
import { ReviewNotice } from '../review/ReviewNotice';
import { VideoCard } from '../video/VideoCard';
import type { CardActions, ItemSheet } from './cardActions';
import { FindingSheet } from './FindingSheet';
import { HEADING_HEIGHT } from './GroupHeading';
import { editItem } from './intents';
import { groupAnchor, ItemList } from './ItemList';
import { ItemSheets } from './ItemSheets';
import { SummaryBar } from './SummaryBar';
import { useAnchors } from './useAnchors';
import { useVhc } from './useVhc';
import { VhcFooter } from './VhcFooter';

export function VhcTab({ job }: { job: Job }) {
  return <Loaded query={useVhc(job.id)}>{(vhc) => <Inspection key={job.id} job={job} vhc={vhc} />}</Loaded>;
}

type OpenSheet = { sheet: ItemSheet; item: VhcItem; draft?: string } | 'finding';

function Inspection({ job, vhc }: { job: Job; vhc: Vhc }) {
  const { items } = vhc;
  const enqueue = useEnqueue();
  const anchors = useAnchors();
  const [open, setOpen] = useState<OpenSheet>();
  const [heldOpen, setHeldOpen] = useState<Pick<VhcItem, 'id' | 'group'>[]>([]);
  const [pointedOut, setPointedOut] = useState<string>();
  const close = useCallback(() => setOpen(undefined), []);

  const actions = useMemo(
    (): CardActions => ({
      enqueue,
      edit: (item, changes) => enqueue(editItem(item, changes)),
      openSheet: (sheet, item, draft) => setOpen({ sheet, item, draft }),
      holdOpen: ({ id, group }, held) =>
        setHeldOpen((now) => {
          if (now.some((each) => each.id === id) === held) return now;
          return held ? [...now, { id, group }] : now.filter((each) => each.id !== id);
        }),
    }),
    [enqueue],
  );

  const onFold = useCallback(
    (group: string) => {
      setHeldOpen((now) => now.filter((each) => each.group !== group));
      void anchors.returnTo(groupAnchor(group), HEADING_HEIGHT);
    },
    [anchors],
  );

  function goTo(itemId: string) {
    setPointedOut(itemId);
    void anchors.reveal(itemId, HEADING_HEIGHT);
  }

  return (
    <>
      <SummaryBar items={items} />
      <ItemList
        {...{ items, heldOpen, pointedOut, actions, anchors }}
        jobId={job.id}
        onFold={onFold}
        before={
          <Stack gap="sm" style={styles.before}>
            <ReviewNotice report={vhc.report} />
            <ReportStatus job={job} vhc={vhc} />
            <VideoCard jobId={job.id} editable />
            <EarlierWork job={job} items={items} onQuoted={goTo} />
          </Stack>
        }
        after={
          <Stack style={styles.after}>
            <Button variant="plain" icon="add" label="Add a finding" onPress={() => setOpen('finding')} />
          </Stack>
        }
      />
      <VhcFooter vhc={vhc} onGoTo={goTo} />
      {open === 'finding' ? (
        <FindingSheet
          jobId={job.id}
          onClose={close}
          onAdded={(id) => {
            close();
            goTo(id);
          }}
        />
      ) : (
        open && (
          <ItemSheets
            {...{ ...open, job, items, actions }}
            key={open.sheet}
            item={items.find(({ id }) => id === open.item.id) ?? open.item}
            onClose={close}
          />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  before: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  after: { padding: space.gutter, paddingTop: space.md },
});
