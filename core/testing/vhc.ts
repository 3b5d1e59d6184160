import type { MenuItem } from '../api/menu';
import type { Gauge, QuoteLine, VhcItem } from '../api/vhc-records';
import { oneOffItem } from '../vhc/edits';

export const tread: Gauge = {
  unit: 'mm',
  urgentBelow: 1.6,
  recommendedBelow: 3,
  max: 20,
  threeReadings: true,
};

export const anItem = (fields: Partial<VhcItem> = {}): VhcItem => ({
  ...oneOffItem('item', 'job', { label: 'Front brake pads', status: 'urgent' }),
  key: 'front-brake-pads',
  group: 'Brakes',
  ...fields,
});

export const aLine = (fields: Partial<QuoteLine> = {}): QuoteLine => ({
  id: 'line',
  vhcItemId: 'item',
  menuItemId: 'pads',
  name: 'Front brake pads, fitted',
  priceTotal: '189.00',
  vat: '31.50',
  priceShown: null,
  labourMinutes: 48,
  needsParts: true,
  qty: 1,
  offeredAs: 'needed',
  priceBefore: null,
  vatBefore: null,
  vatPercent: 20,
  discountPercent: null,
  discountReason: null,
  workKey: 'pads',
  includes: [],
  oncePerJob: false,
  availability: 'today',
  tyre: null,
  decision: 'pending',
  ...fields,
});

export const aMenuItem = (fields: Partial<MenuItem> = {}): MenuItem => ({
  id: 'pads',
  dealershipId: 'dealership',
  name: 'Front brake pads, fitted',
  makes: [],
  models: [],
  fuels: [],
  includes: [],
  oncePerJob: false,
  labourMinutes: 48,
  partsPrice: '93.00',
  labourPrice: '96.00',
  priceOnRequest: false,
  outsideVat: false,
  active: true,
  ...fields,
});
