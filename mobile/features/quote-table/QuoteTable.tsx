import type { Vhc } from '@workshop/core/api/vhc-records';
import { waitingRequests } from '@workshop/core/quote/price-request';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { EmptyState, Stack, useListStyle } from '../../components';
import { space } from '../../styles';
import { SameWork } from '../quote/SameWork';
import { useOffer } from '../report/useOffer';
import { DoubtfulReadings } from '../vhc/DoubtfulReadings';
import { VideoCard } from '../video/VideoCard';
import { FindingRows } from './FindingRows';
import { ColumnHeadings } from './TableRow';

/** Every finding with its lines, urgent first. It opens at the first request that waits for a price. */
export function QuoteTable({ vhc }: { vhc: Vhc }) {
  const findings = (['urgent', 'recommended'] as const).flatMap((severity) =>
    vhc.items.filter(({ status }) => status === severity),
  );
  const { offer, agreed } = useOffer(vhc);
  const { lines } = quotedFrom(offer.findings, agreed);
  const scroller = useRef<ScrollView>(null);
  const [opensAt, setOpensAt] = useState(() => findings.find((item) => waitingRequests(item).length > 0)?.id);
  function scrollTo({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scroller.current?.scrollTo({ y: layout.y, animated: false });
    setOpensAt(undefined);
  }
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useListStyle(), styles.table]}
    >
      <Stack>
        <DoubtfulReadings items={vhc.items} />
        <SameWork vhc={vhc} />
      </Stack>
      {findings.length > 0 ? (
        <ColumnHeadings />
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing to quote"
          message="Items that are marked Recommended or Urgent appear here with their work."
        />
      )}
      {findings.map((item) => (
        <View
          key={item.id}
          role="group"
          aria-label={item.label}
          onLayout={item.id === opensAt ? scrollTo : undefined}
        >
          <FindingRows item={item} priced={lines} />
        </View>
      ))}
      <View style={styles.video}>
        <VideoCard jobId={vhc.report.jobId} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingTop: space.sm },
  video: { paddingTop: space.lg, maxWidth: 420 },
});
