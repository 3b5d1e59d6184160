import type { Fuel } from '@workshop/core/api/vhc-template';
import type { Minor } from '@workshop/core/quote/money';
import type { Flag, Json } from '../database/columns';

export interface CatalogueTables {
  menuItems: {
    id: string;
    dealershipId: string;
    name: string;
    /** Empty means every make, and likewise every model. */
    makes: Json<string[]>;
    models: Json<string[]>;
    fuels: Json<Fuel[]>;
    includes: Json<string[]>;
    oncePerJob: Flag;
    labourMinutes: number;
    partsPrice: Minor;
    labourPrice: Minor;
    priceOnRequest: Flag;
    outsideVat: Flag;
    active: Flag;
  };
  stockItems: {
    dealershipId: string;
    partNumber: string;
    barcode: string;
    description: string;
    onHand: number;
    /** The forms that scans are matched in, from `core/parts/barcode`. */
    partKey: string;
    /** Null unless it differs from `partKey`, so that its index stays small. */
    bareKey: string | null;
    barcodeKey: string;
  };
}
