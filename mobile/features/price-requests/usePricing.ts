import { useProfile } from '../../contexts/serverData';
import { useToday } from '../../contexts/useTick';

/** What a typed price is set against: the dealership's rules, and its day. */
export function usePricing() {
  const { dealership } = useProfile();
  const today = useToday();
  return { dealership, today, vatBasis: dealership.pricesIncludeVat ? 'with VAT' : 'before VAT' };
}
