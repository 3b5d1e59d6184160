import type { PriceRequest } from '@workshop/core/api/price-requests';
import type { Minor } from '@workshop/core/quote/money';
import type { Day } from '@workshop/core/time/calendar';
import type { Generated, Selectable } from 'kysely';

export interface PriceRequestTables {
  priceRequests: {
    id: string;
    dealershipId: string;
    jobId: string;
    vhcItemId: string;
    note: string;
    labourMinutes: number | null;
    state: Generated<PriceRequest['state'] | 'withdrawn'>;
    askedAt: number;
    /** These four are the parts team's answer, and are set together. */
    part: string | null;
    partsPrice: Minor | null;
    availableOn: Day | null;
    answeredAt: number | null;
    lineId: string | null;
    reason: string | null;
    closedAt: number | null;
  };
}

export type PriceRequestRow = Selectable<PriceRequestTables['priceRequests']>;
