import type { ChecklistItem, ChecklistTemplate } from '@workshop/core/api/checklist';
import type { FieldTaps } from '@workshop/core/time/taps';
import type { Generated } from 'kysely';
import type { Flag, Json } from '../database/columns';

export interface ChecklistTables {
  checklistTemplates: {
    id: string;
    dealershipId: string;
    name: string;
    jobTypes: Json<string[]>;
    items: Json<ChecklistTemplate['items']>;
  };
  checklistItems: {
    jobId: string;
    key: string;
    label: string;
    mandatory: Flag;
    origin: ChecklistItem['origin'];
    position: number;
    done: Generated<Flag>;
    notApplicable: string | null;
    note: string | null;
    by: string | null;
    at: number | null;
    taps: Generated<Json<FieldTaps>>;
    /** Kept rather than deleted, since a tick made offline may still be on its way. */
    removed: Generated<Flag>;
  };
}
