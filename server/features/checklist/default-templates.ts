import type { ChecklistTemplate } from '@workshop/core/api/checklist';

const must = (key: string, label: string) => ({ key, label, mandatory: true });
const may = (key: string, label: string) => ({ key, label, mandatory: false });

export const defaultChecklistTemplates: Omit<ChecklistTemplate, 'dealershipId'>[] = [
  {
    id: 'service',
    name: 'Service',
    jobTypes: ['service', 'full service', 'interim service'],
    items: [
      may('covers', 'Fit seat and floor covers'),
      must('oil', 'Drain oil, replace filter'),
      may('pollen-filter', 'Replace pollen filter'),
      may('fluids', 'Top up coolant and screen wash'),
      may('tyre-pressures', 'Set tyre pressures'),
      must('wheel-nuts', 'Torque wheel nuts'),
      may('service-light', 'Reset service light'),
      may('road-test', 'Road test'),
    ],
  },
  {
    id: 'repair',
    name: 'Repair',
    jobTypes: ['repair', 'warranty', 'recall'],
    items: [
      may('covers', 'Fit seat and floor covers'),
      may('confirm-fault', 'Confirm the reported fault'),
      must('fixings', 'Torque all disturbed fixings'),
      may('old-parts', 'Keep the old parts for the customer'),
      must('fault-cleared', 'Confirm that the fault has gone'),
    ],
  },
  {
    id: 'diagnosis',
    name: 'Diagnosis',
    jobTypes: ['diagnosis', 'diagnostic'],
    items: [
      may('confirm-fault', 'Confirm the reported fault'),
      may('fault-codes', 'Read and save fault codes'),
      may('bulletins', 'Check technical bulletins'),
      must('cause', 'Write up the cause'),
    ],
  },
  {
    id: 'mot',
    name: 'MOT',
    jobTypes: ['mot'],
    items: [
      must('identity', 'Check VIN and registration'),
      must('result', 'Record the test result'),
      may('advisories', 'Add advisories to the health check'),
    ],
  },
];
