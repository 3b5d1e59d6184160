import type { Dealership } from '@workshop/core/api/accounts';
import type { Role } from '@workshop/core/api/route';
import type { Minor } from '@workshop/core/quote/money';
import type { Flag, Json } from '../database/columns';

export interface AccountTables {
  dealerships: Omit<
    Dealership,
    'vhcRequiredFor' | 'workingHours' | 'pricesIncludeVat' | 'labourRate' | 'requireReview'
  > & {
    labourRate: Minor | null;
    pricesIncludeVat: Flag;
    requireReview: Flag;
    vhcRequiredFor: Json<string[]>;
    workingHours: Json<Dealership['workingHours']>;
  };
  users: {
    id: string;
    dealershipId: string;
    role: Role;
    displayName: string;
    /** Null, like the hash, once the account is deleted. */
    email: string | null;
    passwordHash: string | null;
    active: Flag;
    /** The DMS's number or initials for them. */
    plannerCode: string | null;
  };
  sessions: { id: string; userId: string; refreshHash: string; expiresAt: number };
  accessTokens: { hash: string; sessionId: string; expiresAt: number };
}
