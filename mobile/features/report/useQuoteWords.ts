import { type Answered, type Quoted, quotedFrom } from '@workshop/core/quote/pricing';
import { quoteInWords } from '@workshop/core/report/words';
import { useProfile } from '../../contexts/serverData';

/** Writes the least that approving some findings costs, after "from" where there are dearer choices. */
export function useQuoteWords() {
  const { currency } = useProfile().dealership;
  return (findings: readonly Quoted[], agreedEarlier?: readonly Answered[]) =>
    quoteInWords(quotedFrom(findings, agreedEarlier), currency);
}
