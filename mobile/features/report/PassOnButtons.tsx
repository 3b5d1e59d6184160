import type { Job } from '@workshop/core/api/jobs';
import type { HandOver, VhcReport } from '@workshop/core/api/vhc-records';
import { readContact } from '@workshop/core/people/contact';
import { nameForCustomer } from '@workshop/core/vehicles/label';
import { stageOf } from '@workshop/core/report/progress';
import { linkMessage } from '@workshop/core/report/words';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Row, Sheet, Stack, Text, toast, type IconName } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { canShare, composeMail, composeText, copyText, shareMessage } from '../../services/sharing/pass-on';

interface Way {
  way: HandOver;
  label: string;
  icon: IconName;
  /** Resolves to false if it did not happen. */
  open: () => Promise<unknown>;
}

interface Props {
  job: Job;
  report: VhcReport;
  link: string;
  /** Further buttons for under More. */
  children?: ReactNode;
}

/** The way that best suits the customer, with the rest under More. They unfold in place, as a sheet cannot share. */
export function PassOnButtons({ job, report, link, children }: Props) {
  const [more, setMore] = useState(false);
  const { dealership } = useProfile();
  const [showingCode, setShowingCode] = useState(false);
  const note = useCommand(
    (call, way: HandOver) => call('noteHandOver', { params: { id: report.id }, body: { way } }),
    {
      onError: () =>
        toast('The board could not be told that you passed the link on.', { tone: 'recommended' }),
    },
  );
  const { phone, email } = readContact(job.customerContact);
  const plate = nameForCustomer(job.vehicle);
  const message = linkMessage({ firstName: job.customerFirstName, plate, dealership: dealership.name, link });

  const ways: Way[] = [
    { way: 'text', label: 'Text', icon: 'chatbubble-outline', open: () => composeText(phone ?? '', message) },
    {
      way: 'mail',
      label: 'E-mail',
      icon: 'mail-outline',
      open: () => composeMail(email ?? '', `The health check for ${plate}`, message),
    },
    { way: 'share', label: 'Share', icon: 'share-outline', open: () => shareMessage(message) },
    { way: 'qr', label: 'QR code', icon: 'qr-code-outline', open: async () => setShowingCode(true) },
    { way: 'copy', label: 'Copy link', icon: 'copy-outline', open: () => copyText(link) },
    { way: 'device', label: 'Open here', icon: 'open-outline', open: () => Linking.openURL(link) },
  ];
  const serverMails = report.email === 'queued' || report.email === 'sent';
  const missing: Partial<Record<HandOver, boolean>> = {
    text: !phone,
    mail: !email || serverMails,
    share: !canShare,
  };
  const offered = ways.filter(({ way }) => !missing[way]);
  const best = offered.filter(({ way }) => way === 'qr' || !job.customerWaiting).slice(0, 1);
  const shown = more ? [...new Set([...best, ...offered])] : best;
  const unsent = stageOf(report) === 'not_passed_on' && !serverMails;

  async function passOn({ way, open }: Way) {
    try {
      if ((await open()) === false) return;
    } catch {
      return toast('This device cannot do that. Try another way.', { tone: 'urgent' });
    }
    if (way === 'copy') toast('Link copied');
    note.mutate(way);
  }

  return (
    <>
      <Row wrap align="stretch">
        {shown.map((each, index) => (
          <Button
            key={each.way}
            compact
            variant={unsent && index === 0 ? 'filled' : 'plain'}
            label={each.label}
            icon={each.icon}
            style={styles.way}
            onPress={() => passOn(each)}
          />
        ))}
        <Button
          compact
          variant="plain"
          label={more ? 'Fewer' : 'More'}
          aria-label={`${more ? 'Fewer' : 'More'} ways to pass the link on`}
          icon={more ? 'chevron-up' : 'chevron-down'}
          style={styles.way}
          onPress={() => setMore(!more)}
        />
      </Row>
      {more && children}
      <Sheet open={showingCode} title="Scan to open" caption={plate} onClose={() => setShowingCode(false)}>
        <Stack align="center">
          <Stack role="img" aria-label="QR code of the link">
            <QRCode value={link} size={260} quietZone={24} />
          </Stack>
          <Text selectable centred variant="small" tone="quiet" style={styles.link}>
            {link}
          </Text>
        </Stack>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  way: { flexGrow: 1, flexBasis: '40%' },
  link: { width: '100%' },
});
