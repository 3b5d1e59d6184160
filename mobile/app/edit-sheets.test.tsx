import { act, screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { useState } from 'react';
import { Text } from 'react-native';
import { useServerData } from '../contexts/serverData';
import { MemberSheet } from '../features/admin/MemberSheet';
import { ChangeJobSheet } from '../features/board/ChangeJobSheet';
import { ItemNoteSheet } from '../features/checklist/ItemNoteSheet';
import { TemplateSheet } from '../features/checklist/TemplateSheet';
import { ActivitiesForm } from '../features/day/ActivitiesForm';
import { PromiseSheet } from '../features/due-time/PromiseSheet';
import { FollowUpSheet } from '../features/follow-ups/FollowUpSheet';
import { DetailsSheet } from '../features/history/DetailsSheet';
import { MileageSheet } from '../features/history/MileageSheet';
import { useJobVehicle } from '../features/history/useJobVehicle';
import { MenuItemSheet } from '../features/menu/MenuItemSheet';
import { ChangeLineSheet } from '../features/quote-table/ChangeLineSheet';
import { ContactRow } from '../features/report/ContactRow';
import { TyreSizeSheet } from '../features/tyres/TyreSizeSheet';
import { ItemSheets } from '../features/vhc-tab/ItemSheets';
import { TemplateEditor } from '../features/vhc-template/TemplateEditor';
import { InspectionContext, useInspectionState } from '../features/vhc/inspection';
import { WriteUpSheet } from '../features/write-up/WriteUpSheet';
import { press, startWorkshop, type } from '../testing/screens';
import { AdminDealershipScreen } from './admin-dealership';

/** Forms that make a record, ask a question or name the version that they correct. They can undo nothing. */
const NOT_EDITS = [
  'AddItemSheet',
  'AddJobSheet',
  'AddStaffSheet',
  'AmendSheet',
  'AnswerTimeSheet',
  'AskMoreTimeSheet',
  'AskPriceSheet',
  'CallSheet',
  'ChangePasswordSheet',
  'ClockOffSheet',
  'CorrectionSheet',
  'DatesSheet',
  'DayCorrectionSheet',
  'DecisionSheet',
  'DiscountSheet',
  'FindingSheet',
  'FinishTimeSheet',
  'NewKeySheet',
  'NotesThread',
  'PartsAnswerSheet',
  'PlateSheet',
  'ResetPasswordSheet',
  'admin-erasure',
  'useSignIn',
];

function VehicleSheet({ Sheet, job, onClose }) {
  return <Sheet {...useJobVehicle(job)} previous={null} onClose={onClose} />;
}

function VhcNote({ job, vhc, onClose }) {
  const { actions } = useInspectionState(job.id, vhc);
  return (
    <InspectionContext value={{ ...actions, closeSheet: onClose }}>
      <ItemSheets open={{ sheet: 'note', item: vhc.items[0] }} job={job} items={vhc.items} />
    </InspectionContext>
  );
}

const ofJob = (route) => (job) => [route, { params: { id: job.id } }];
const newStep = { key: 'recall', label: 'Check for recalls', mandatory: true };
const isMeasured = ({ gauge }) => gauge !== null;

/**
 * For each: the read that it shows and its record in that read, the sheet, a colleague's change while it is open,
 * what the user then does, and what must be stored in the end.
 */
const EDITS = {
  MenuItemSheet: {
    read: () => ['listMenuItems', {}],
    pick: (menu) => menu.find(({ name }) => name.startsWith('Front brake pads, fitted')),
    sheet: (item, props) => <MenuItemSheet item={item} {...props} />,
    colleague: ({ id }) => ['saveMenuItem', { params: { id }, body: { partsPrice: '77.00' } }],
    user: () => type('Name', 'Front brake pads, fitted today'),
    stored: { name: 'Front brake pads, fitted today', partsPrice: '77.00' },
  },
  OwnPriceSheet: {
    async prepare(call, { items }) {
      const { id } = items.at(-1);
      const work = { name: 'Weld', price: '50.00', labourMinutes: 30, needsParts: false };
      await call('updateVhcItem', { params: { id }, body: { status: 'urgent' } });
      await call('addOneOffLine', { body: { ...work, id, vhcItemId: id } });
    },
    read: ofJob('getVhc'),
    pick: ({ items }) => items.at(-1).quoteLines[0],
    sheet: (line, props) => line && <ChangeLineSheet line={line} {...props} />,
    colleague: ({ id }) => ['changeOneOffLine', { params: { id }, body: { price: '77.00' } }],
    user: () => type('Work', 'Weld the sill'),
    stored: { name: 'Weld the sill', priceTotal: '77.00' },
  },
  MemberSheet: {
    read: () => ['listStaff', {}],
    pick: (staff) => staff.find(({ email }) => email === 'parts@demo.example'),
    sheet: (member, props) => <MemberSheet member={member} {...props} />,
    colleague: ({ id }) => ['changeStaff', { params: { id }, body: { role: 'technician' } }],
    user: () => type('Name', 'Robin'),
    stored: { displayName: 'Robin', role: 'technician' },
  },
  'admin-dealership': {
    read: () => ['getProfile', {}],
    pick: ({ dealership }) => dealership,
    sheet: () => <AdminDealershipScreen />,
    colleague: () => ['changeDealership', { body: { phone: '01632 960999' } }],
    user: () => type('Name', 'Hilltop Motors'),
    shows: 'Dealership saved',
    stored: { name: 'Hilltop Motors', phone: '01632 960999' },
  },
  ActivitiesForm: {
    read: () => ['listActivities', {}],
    sheet: (list) => <ActivitiesForm {...list} />,
    colleague: ({ items }) => ['saveActivities', { body: { items: [items[0], { name: 'Recovery' }] } }],
    async user() {
      await type('Activity 1', 'Dinner');
      await press('Bring in their changes');
    },
    shows: 'Activities saved',
    stored: { items: [{ name: 'Dinner' }, { name: 'Recovery' }] },
  },
  TemplateSheet: {
    read: () => ['listChecklistTemplates', {}],
    pick: (all) => all.find(({ id }) => id === 'service'),
    sheet: (template, props) => <TemplateSheet template={template} {...props} />,
    colleague: ({ id, items }) => [
      'saveChecklistTemplate',
      { params: { id }, body: { items: [newStep, items[0]] } },
    ],
    async user() {
      await type('Item 1', 'Fit the covers');
      await press('Save checklist');
      await screen.findByText(/Bring in their changes first/);
      await press('Bring in their changes');
    },
    stored: { items: [newStep, { label: 'Fit the covers' }] },
  },
  TemplateItemSheet: {
    read: () => ['getVhcTemplate', {}],
    sheet: (template) => <TemplateEditor {...template} />,
    open: ({ items }) => press(new RegExp(`^${items.find(isMeasured).label}`)),
    colleague: ({ items }) => {
      const limited = (item) => ({ ...item, gauge: { ...item.gauge, urgentBelow: 0.5 } });
      return [
        'saveVhcTemplate',
        { body: { items: items.map((item) => (isMeasured(item) ? limited(item) : item)) } },
      ];
    },
    user: () => type('Highest reading', '19'),
    shows: /^Limits 0.5/,
    part: ({ items }) => items.find(isMeasured),
    stored: { gauge: { urgentBelow: 0.5, max: 19 } },
  },
  ChangeJobSheet: {
    read: ofJob('getJob'),
    sheet: (job, props) => <ChangeJobSheet job={job} {...props} />,
    colleague: ({ id, lines }) => [
      'changeJob',
      {
        params: { id },
        body: { jobType: 'repair', lines: [...lines, { description: 'Recall', minutes: 30 }] },
      },
    ],
    async user() {
      await type('Work to do', 'Interim service');
      await press('Save');
      await screen.findByText(/Bring in their changes first/);
      await press('Bring in their changes');
    },
    stored: { jobType: 'repair', lines: [{ description: 'Interim service' }, { description: 'Recall' }] },
  },
  FollowUpSheet: {
    read: () => ['listFollowUps', {}],
    pick: (all) => all.find(({ registration }) => registration === 'AK67DHC'),
    sheet: (followUp, props) => <FollowUpSheet followUp={followUp} {...props} />,
    colleague: ({ reportId, itemId }) => [
      'changeFollowUp',
      { params: { reportId, itemId }, body: { dueDate: '2027-02-04' } },
    ],
    user: () => type('Note', 'Rang twice'),
    stored: { dueDate: '2027-02-04', note: 'Rang twice' },
  },
  DetailsSheet: {
    read: ofJob('getJob'),
    sheet: (job, props) => <VehicleSheet Sheet={DetailsSheet} job={job} {...props} />,
    colleague: ({ id }) => ['saveJobVehicle', { params: { id }, body: { colour: 'Mauve' } }],
    user: () => type('Year', '2011'),
    stored: { vehicle: { colour: 'Mauve', year: 2011 } },
  },
  MileageSheet: {
    read: ofJob('getJob'),
    before: ({ id }) => ['saveJobVehicle', { params: { id }, body: { mileage: 90_000 } }],
    sheet: (job, props) => <VehicleSheet Sheet={MileageSheet} job={job} {...props} />,
    colleague: ({ id }) => ['saveJobVehicle', { params: { id }, body: { mileage: 90_100 } }],
    stored: { mileage: 90_100 },
  },
  TyreSizeSheet: {
    read: ofJob('getVhc'),
    sheet: ({ report, tyreSizes }, { onClose }) => (
      <TyreSizeSheet jobId={report.jobId} sizes={tyreSizes} onSaved={onClose} onClose={onClose} />
    ),
    colleague: ({ report }) => ['saveTyreSizes', { params: { id: report.jobId }, body: { rear: '2554018' } }],
    user: () => type('Front size', '2254518'),
    stored: { tyreSizes: { front: '225/45 R18', rear: '255/40 R18' } },
  },
  ContactRow: {
    read: ofJob('getJob'),
    sheet: (job, _, vhc) => <ContactRow job={job} report={vhc.report} />,
    open: () => press('Change the contact'),
    colleague: ({ id }) => ['changeJob', { params: { id }, body: { customerContact: '07700 900999' } }],
    shows: '07700 900999',
    stored: { customerContact: '07700 900999' },
  },
  ItemNoteSheet: {
    read: ofJob('getChecklist'),
    pick: ([item]) => item,
    sheet: (item, props) => <ItemNoteSheet item={item} {...props} />,
    colleague: ({ jobId, key }) => [
      'tickChecklistItem',
      { params: { id: jobId, key }, body: { note: 'Seat torn' } },
    ],
    stored: { note: 'Seat torn' },
  },
  PromiseSheet: {
    read: ofJob('getJob'),
    sheet: (job, props) => <PromiseSheet job={job} {...props} />,
    colleague: ({ id }) => ['confirmReadyTime', { params: { id }, body: { at: '2099-02-03T16:00:00Z' } }],
    user: () => type('Due by', ''),
    stored: { confirmedReadyAt: '2099-02-03T16:00:00.000Z', dueTime: null },
  },
  WriteUpSheet: {
    read: ofJob('getJob'),
    sheet: (job, props) => <WriteUpSheet job={job} line={job.lines[0]} {...props} />,
    colleague: ({ id, lines }) => [
      'updateJobLine',
      { params: { id, lineId: lines[0].id }, body: { cause: 'Chafed' } },
    ],
    user: () => type('Correction', 'Replaced'),
    part: ({ lines }) => lines[0].writeUp,
    stored: { cause: 'Chafed', correction: 'Replaced' },
  },
  ItemSheets: {
    read: ofJob('getVhc'),
    sheet: (vhc, props, _, job) => <VhcNote job={job} vhc={vhc} {...props} />,
    colleague: ({ items }) => ['updateVhcItem', { params: { id: items[0].id }, body: { note: 'Split' } }],
    part: ({ items }) => items[0],
    stored: { note: 'Split' },
  },
};

let workshop;
beforeAll(async () => void (workshop = await startWorkshop({ seed: 'full' })));

test.each(Object.entries(EDITS))('%s keeps what a colleague changed while it was open', async (_, edit) => {
  const { pick = (all) => all, part = (record) => record } = edit;
  const { call, session, show, job: findJob } = await workshop.signIn('controller');
  const job = await findJob('1042');
  const vhc = await call(...ofJob('getVhc')(job));
  const read = edit.read(job);
  if (edit.before) await call(...edit.before(job));
  await edit.prepare?.(call, vhc);
  const opened = pick(await call(...read));
  function Host() {
    const { data } = useServerData(...read);
    const [closed, setClosed] = useState(false);
    if (closed) return <Text>Closed</Text>;
    return data ? edit.sheet(pick(data), { onClose: () => setClosed(true) }, vhc, job) : null;
  }
  await show(Host);
  await edit.open?.(opened);
  await screen.findByRole('button', { name: /^Save/ });

  await call(...edit.colleague(opened));
  await act(() => session.refresh());
  await edit.user?.();
  await press(/^Save/);

  await screen.findAllByText(edit.shows ?? 'Closed');
  await waitFor(async () => {
    expect(session.outbox.actions.filter(({ state }) => state !== 'sent')).toEqual([]);
    expect(part(pick(await call(...read)))).toMatchObject(edit.stored);
  });
});

test('every form is tried here, or is known to edit nothing', () => {
  const forms = [__dirname, join(__dirname, '../features')]
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter(
      (file) => /(?<!\.test)\.tsx?$/.test(file) && readFileSync(file, 'utf8').includes('useSchemaForm('),
    )
    .map((file) => basename(file).replace(/\.tsx?$/, ''));
  expect(forms.length).toBeGreaterThan(NOT_EDITS.length);
  expect(forms.filter((name) => !(name in EDITS) && !NOT_EDITS.includes(name))).toEqual([]);
});
