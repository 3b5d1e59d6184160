import type { Offer, OfferedFinding } from '@workshop/core/api/offer-records';
import { isPriced } from '@workshop/core/report/offer';
import { Notice } from '../../components';

const names = (findings: OfferedFinding[]) => findings.map(({ label }) => label).join(', ');

/** What would make the offer harder to say yes to. Neither stops it being sent. */
export function OfferGaps({ offer: { findings } }: { offer: Offer }) {
  const unpriced = findings.filter((finding) => !isPriced(finding));
  const unpictured = findings.filter(({ photoIds }) => photoIds.length === 0);
  return (
    <>
      {unpriced.length > 0 && (
        <Notice
          tone="recommended"
          icon="pricetag"
          title="No price"
          message={`${names(unpriced)}. The customer sees this as advice, and cannot approve it.`}
        />
      )}
      {unpictured.length > 0 && (
        <Notice
          icon="camera"
          title="No photo"
          message={`${names(unpictured)}. A photo shows the customer why.`}
        />
      )}
    </>
  );
}
