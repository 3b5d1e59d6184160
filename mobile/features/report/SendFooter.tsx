import type { Offer } from '@workshop/core/api/offer-records';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { Button, Row, Text } from '../../components';
import { useQuoteWords } from './useQuoteWords';

interface Props {
  offer: Offer;
  agreed: ReportFinding[];
  label: string;
  blocker: string | null;
  videoOnItsWay: boolean;
  onSend: (options?: { waitForVideo: boolean }) => void;
}

export function SendFooter({ offer, agreed, label, blocker, videoOnItsWay, onSend }: Props) {
  const quote = useQuoteWords();
  return (
    <>
      <Row>
        <Text variant="small" tone={blocker ? 'recommended' : 'quiet'} grow>
          {blocker ?? 'Quoted, with VAT'}
        </Text>
        <Text variant="figure" tabular>
          {quote(offer.findings, agreed)}
        </Text>
      </Row>
      {videoOnItsWay && !blocker ? (
        <>
          <Button
            icon="send"
            label="Send when the video is ready"
            onPress={() => onSend({ waitForVideo: true })}
          />
          <Button compact variant="plain" label="Send now without the video" onPress={onSend} />
        </>
      ) : (
        <Button icon="send" label={label} disabled={blocker !== null} onPress={onSend} />
      )}
    </>
  );
}
