import type { Offer } from '@workshop/core/api/offer-records';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { Button, Row, Text } from '../../components';
import { useMoney } from '../../contexts/useMoney';

interface Props {
  offer: Offer;
  label: string;
  blocker: string | null;
  videoOnItsWay: boolean;
  onSend: (options?: { waitForVideo: boolean }) => void;
}

export function SendFooter({ offer, label, blocker, videoOnItsWay, onSend }: Props) {
  const money = useMoney();
  return (
    <>
      <Row>
        <Text variant="small" tone={blocker ? 'recommended' : 'quiet'} grow>
          {blocker ?? 'Quoted, with VAT'}
        </Text>
        <Text variant="figure" tabular>
          {money(quotedFrom(offer.findings).total)}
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
