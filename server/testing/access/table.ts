import { defaultVhcTemplate } from '@workshop/core/vhc/default-template';
import { NOW, PASSWORD, TODAY, type Member } from './dealership';

/** A valid request for a route, and who may make it. `$job` and the like name records, and `$new` is a fresh UUID. */
export interface Row {
  /** Stated here by hand, apart from the route's own definition, so that a slip in either shows. */
  who: Member[] | 'anyone';
  params?: string[];
  query?: Record<string, string>;
  body?: object;
  /** Multipart fields, which a picture follows. */
  form?: Record<string, string>;
  csv?: string;
  /** What those who may make it get, if not 200: a refusal that comes after the check of their right. */
  status?: number;
  /** What the same role of another dealership gets. Unless given, 404 if the request names a record, else `status`. */
  foreign?: number;
}

const controller: Member[] = ['controller'];
const technician: Member[] = ['technician'];
const workshop: Member[] = ['technician', 'controller'];
const partsTeam: Member[] = ['parts', 'controller'];
const staff: Member[] = ['technician', 'controller', 'parts'];
const planner: Member[] = ['planner'];

const job = ['$job'];
const approve = [{ itemId: '$item', decision: 'approved' }];
const stockFile = 'partNumber,description,onHand\nA1,Bulb,5\n';
const checklist = { name: '$new', jobTypes: [], items: [{ key: 'a', label: 'Look', mandatory: true }] };

// prettier-ignore
export const accessTable: Record<string, Row> = {
  'GET /health': { who: 'anyone' },
  'GET /openapi.json': { who: 'anyone' },
  // Only a WebSocket is answered, and its first message is the token.
  'GET /live': { who: 'anyone', status: 404 },
  'POST /auth/login': { who: 'anyone', body: { email: '$email', password: PASSWORD } },
  'POST /auth/refresh': { who: 'anyone', body: { refreshToken: '$refreshToken' } },

  'GET /me': { who: staff },
  'POST /reads': { who: staff, body: { reads: [{ route: 'getJob', params: { id: '$job' }, tag: '' }] }, foreign: 200 },
  'PUT /dealership': { who: controller, body: { phone: '01632 960000' } },
  'GET /dealership/regions': { who: controller },
  'GET /backups': { who: controller },
  'GET /restore': { who: controller },
  'POST /restore/allow': { who: controller, body: { ids: ['$colleague'] }, foreign: 200 },
  'DELETE /restore/held/:id': { who: controller, params: ['$plannerKey'] },
  'POST /restore/close': { who: controller },
  'GET /staff': { who: controller },
  'POST /staff': { who: controller, body: { displayName: 'Ann', email: '$new@staff.example', role: 'parts', password: PASSWORD } },
  'PUT /staff/:id': { who: controller, params: ['$colleague'], body: { displayName: 'Ann' } },
  'POST /staff/:id/password': { who: controller, params: ['$colleague'], body: { password: PASSWORD } },
  'DELETE /staff/:id': { who: controller, params: ['$leaver'] },
  'GET /disk-use': { who: controller },
  'GET /retention': { who: controller },
  'PUT /retention': { who: controller, body: { videoMonths: 12 } },
  'POST /customers/search': { who: controller, body: { search: '$registration' }, foreign: 200 },

  'GET /jobs': { who: staff },
  'POST /jobs': { who: controller, body: { plannerRef: '$new', registration: 'A1', description: 'MOT', plannedDate: TODAY, plannedMinutes: 45, allocatedTechId: '$tech' }, foreign: 400 },
  'GET /jobs/:id': { who: staff, params: job },
  'PUT /jobs/:id': { who: controller, params: job, body: { allocatedTechId: '$tech', plannedMinutes: 30 } },
  'PUT /jobs/:id/lines/:lineId': { who: workshop, params: ['$job', '$jobLine'], body: { done: true, cause: 'Worn' } },
  'GET /colleague-jobs': { who: technician },
  'POST /jobs/:id/join': { who: technician, params: ['$colleagueJob'] },
  'PUT /jobs/:id/helpers/:techId': { who: controller, params: ['$job', '$secondTech'] },
  'DELETE /jobs/:id/helpers/:techId': { who: workshop, params: ['$joinedJob', '$tech'] },
  'POST /jobs/:id/time-requests': { who: technician, params: job, body: { id: '$new', minutes: 30, reason: 'Seized' } },
  'POST /jobs/:id/time-requests/:requestId/answer': { who: controller, params: ['$job', '$timeRequest'], body: { minutes: 30 } },
  'PUT /jobs/:id/ready-time': { who: controller, params: job, body: { at: `${TODAY}T23:00:00Z`, dueTime: '23:00' } },
  'POST /jobs/:id/move': { who: controller, params: job, body: { from: '$tech', to: '$secondTech' } },
  'GET /board/search': { who: controller, query: { search: '$jobNumber' }, foreign: 200 },
  'GET /board': { who: controller },
  'PUT /board/order': { who: controller, body: { jobIds: job } },
  'POST /clock-events': { who: technician, body: { id: '$new', jobId: '$job', type: 'on', source: 'tap', deviceTime: NOW, leavesJobId: '$job' } },
  'GET /jobs/:id/timeline': { who: staff, params: job },
  'GET /clock-interruptions': { who: technician },
  'POST /clock-interruptions/:id/acknowledge': { who: technician, params: ['$new'] },
  'POST /jobs/:id/clock-off': { who: controller, params: ['$runningJob'], body: { id: '$new', reason: 'Went home' } },
  'POST /jobs/:id/clock-corrections': { who: controller, params: job, body: { id: '$new', techId: '$tech', startedAt: `${TODAY}T07:00:00Z`, endedAt: `${TODAY}T07:30:00Z`, reason: 'Forgot' } },
  'GET /voice': { who: technician },
  'POST /voice/transcribe': { who: technician, form: {}, status: 422 },

  'GET /jobs/:id/vhc': { who: workshop, params: job },
  'PUT /vhc-items/:id': { who: workshop, params: ['$item'], body: { status: 'recommended' } },
  'DELETE /vhc-items/:id': { who: workshop, params: ['$finding'] },
  'POST /jobs/:id/vhc/rest-ok': { who: workshop, params: job, body: { itemIds: ['$item'] } },
  'POST /jobs/:id/vhc-items': { who: workshop, params: job, body: { id: '$new', label: 'Leak', status: 'urgent' } },
  'GET /vhc-template': { who: controller },
  'PUT /vhc-template': { who: controller, body: { items: defaultVhcTemplate.items.slice(-3) } },
  'PUT /jobs/:id/tyre-sizes': { who: workshop, params: job, body: { front: '2055516', rear: null } },
  'POST /quote-lines/tyres': { who: workshop, body: { wheels: [{ vhcItemId: '$item', tyres: [{ id: '$new', size: '205/55 R16', markings: '', tier: 'mid', brand: '$tyreBrand', pattern: '' }] }] } },
  'GET /tyres': { who: controller },
  'GET /tyres/shortlists': { who: workshop },
  'GET /menu-items': { who: staff },
  'PUT /menu-items/:id': { who: controller, params: ['$menuItem'], body: { labourMinutes: 12 } },
  'POST /quote-lines': { who: workshop, body: { id: '$new', vhcItemId: '$item', menuItemId: '$menuItem', replaces: ['$line'] } },
  'POST /quote-lines/one-off': { who: controller, body: { id: '$new', vhcItemId: '$item', name: 'Weld', price: '5.00', labourMinutes: 6, needsParts: false } },
  'PUT /quote-lines/:id/one-off': { who: controller, params: ['$oneOffLine'], body: { price: '6.00' } },
  'PUT /quote-lines/:id': { who: workshop, params: ['$line'], body: { qty: 2 } },
  'DELETE /quote-lines/:id': { who: workshop, params: ['$line'] },
  'POST /price-requests': { who: workshop, body: { id: '$new', vhcItemId: '$item', note: 'Hose' } },
  'GET /price-requests': { who: partsTeam },
  'DELETE /price-requests/:id': { who: technician, params: ['$priceRequest'] },
  'PUT /price-requests/:id/parts': { who: partsTeam, params: ['$priceRequest'], body: { part: 'Hose', price: '5.00', availableOn: TODAY } },
  'POST /price-requests/:id/accept': { who: controller, params: ['$priceRequest'], body: { name: 'Hose', price: '5.00', labourMinutes: 6 } },
  'POST /price-requests/:id/dismiss': { who: controller, params: ['$priceRequest'], body: { reason: 'No part' } },
  'GET /unavailable-work': { who: controller },
  'POST /vhc-reports/:id/review-and-send': { who: controller, params: ['$report'] },
  'GET /vhc-reviews': { who: controller },
  'POST /vhc-reports/:id/hand-over': { who: workshop, params: ['$report'] },
  'POST /vhc-reports/:id/review': { who: controller, params: ['$report'] },
  'POST /vhc-reports/:id/send-back': { who: controller, params: ['$reviewedReport'], body: { note: 'Look again' } },

  'POST /vhc-reports/:id/send': { who: workshop, params: ['$reviewedReport'] },
  'DELETE /vhc-reports/:id/send': { who: workshop, params: ['$report'], status: 409 },
  'GET /vhc-reports/overview': { who: workshop },
  'PUT /vhc-reports/:id/contact': { who: workshop, params: ['$report'], body: { contact: '07700 900000' } },
  'POST /vhc-reports/:id/remind': { who: workshop, params: ['$sentReport'], status: 409 },
  'POST /vhc-reports/:id/passed-on': { who: workshop, params: ['$sentReport'], body: { way: 'qr' } },
  'POST /vhc-reports/:id/called': { who: workshop, params: ['$sentReport'] },
  'GET /jobs/:id/customer-messages': { who: workshop, params: ['$job'] },
  'POST /jobs/:id/questions/:questionId/replies': { who: controller, params: ['$job', '$question'], body: { id: '$new', text: 'Yes' } },
  'POST /jobs/:id/questions/:questionId/close': { who: controller, params: ['$job', '$question'] },
  'POST /v/:token/questions': { who: 'anyone', params: ['$link'], body: { id: '$new', text: 'Why?', itemId: '$item' } },
  'GET /v/:token': { who: 'anyone', params: ['$link'] },
  'GET /v/:token/*': { who: 'anyone', params: ['$link', 'stray'], status: 302 },
  'GET /v/:token/logo': { who: 'anyone', params: ['$link'], status: 404 },
  'GET /v/:token/media/:id': { who: 'anyone', params: ['$link', '$photo'] },
  'GET /v/:token/media/:id/small': { who: 'anyone', params: ['$link', '$photo'] },
  'POST /v/:token/opened': { who: 'anyone', params: ['$link'] },
  'POST /v/:token/call': { who: 'anyone', params: ['$link'] },
  'POST /v/:token/decisions': { who: 'anyone', params: ['$link'], body: { decisions: approve } },
  'POST /v/:token/book': { who: 'anyone', params: ['$link'], body: { itemId: '$item' }, status: 409 },
  'POST /v/:token/confirm': { who: 'anyone', params: ['$link'], body: { name: 'Sam Hill', decisions: approve } },
  'POST /vhc-reports/:id/decision': { who: controller, params: ['$sentReport'], body: { name: 'Sam', method: 'phone', decisions: approve } },
  'POST /vhc-reports/:id/items/:itemId/amend': { who: controller, params: ['$confirmedReport', '$item'], body: { kind: 'cancel', reason: 'No part' } },
  'GET /vhc-reports/:id/record': { who: workshop, params: ['$confirmedReport'] },
  'GET /jobs/:id/declined-work': { who: workshop, params: job },
  'GET /follow-ups': { who: controller },
  'PUT /follow-ups/:reportId/:itemId': { who: controller, params: ['$confirmedReport', '$item'], body: { note: 'Ring' } },
  'GET /figures': { who: workshop },
  'GET /figures/export': { who: controller },
  'GET /figures/print': { who: workshop, query: { techId: '$tech' } },
  'GET /timesheets': { who: workshop, query: { techId: '$tech' } },
  'GET /timesheets/day': { who: workshop, query: { techId: '$tech', date: TODAY } },
  'GET /timesheets/export': { who: workshop },
  'POST /day-events': { who: technician, body: { id: '$new', type: 'activity', activity: 'cleaning' } },
  'GET /me/day': { who: technician },
  'POST /day-corrections': { who: controller, body: { id: '$new', techId: '$tech', type: 'idle', startedAt: `${TODAY}T05:00:00Z`, endedAt: `${TODAY}T05:30:00Z`, reason: 'Opened up' } },
  'GET /activities': { who: workshop },
  'PUT /activities': { who: controller, body: { items: [{ key: 'lunch', name: 'Dinner' }, { name: 'Recovery' }] } },

  'POST /media': { who: workshop, form: { id: '$new', kind: 'photo', jobId: '$job', vhcItemId: '$item' } },
  'GET /media/:id': { who: staff, params: ['$photo'] },
  'GET /media/:id/file': { who: 'anyone', params: ['$photo'], query: { pass: '$pass' } },
  'GET /media/:id/preview': { who: 'anyone', params: ['$photo'], query: { pass: '$pass' } },
  'POST /media/:id/retry': { who: workshop, params: ['$photo'] },
  'DELETE /media/:id': { who: workshop, params: ['$photo'] },
  'GET /jobs/:id/media': { who: staff, params: job },
  'GET /viewer/': { who: 'anyone' },
  'GET /viewer/viewer.css': { who: 'anyone' },
  'GET /viewer/viewer.js': { who: 'anyone' },
  'GET /branding': { who: controller },
  'GET /video-support': { who: workshop },

  'GET /jobs/:id/checklist': { who: staff, params: job },
  'POST /jobs/:id/checklist': { who: workshop, params: job, body: { key: '$new', label: 'Wash', mandatory: false } },
  'PUT /jobs/:id/checklist/:key': { who: workshop, params: ['$job', '$step'], body: { done: true } },
  'DELETE /jobs/:id/checklist/:key': { who: controller, params: ['$job', '$step'] },
  'PUT /jobs/:id/checklist-template': { who: controller, params: job, body: { checklistTemplateId: '$template' } },
  'POST /jobs/:id/complete': { who: workshop, params: job },
  'POST /jobs/:id/reopen': { who: controller, params: job, status: 409 },
  'GET /checklist-templates': { who: controller },
  'DELETE /checklist-templates/:id': { who: controller, params: ['$template'] },
  // Each dealership has template ids of its own.
  'PUT /checklist-templates/:id': { who: controller, params: ['$template'], body: checklist, foreign: 200 },

  'GET /stock': { who: staff, query: { barcode: '$partNumber' } },
  'GET /stock/matches': { who: staff, query: { barcode: '$partNumber' }, foreign: 200 },
  'GET /stock/search': { who: staff, query: { q: '$partNumber' }, foreign: 200 },
  'GET /jobs/:id/parts': { who: staff, params: job },
  'POST /jobs/:id/parts': { who: staff, params: job, body: { id: '$new', partNumber: '$partNumber', qty: 1 } },
  'POST /parts/:id/issue': { who: staff, params: ['$part'], body: { qty: 1, remainderId: '$new' } },
  'POST /parts/:id/returns': { who: staff, params: ['$issuedPart'], body: { id: '$new', qty: 1, reason: 'Wrong size' } },
  'PUT /part-returns/:id': { who: partsTeam, params: ['$partReturn'], body: { status: 'confirmed' } },
  'PUT /parts/:id': { who: partsTeam, params: ['$part'], body: { status: 'not_in_stock' } },
  'DELETE /parts/:id': { who: partsTeam, params: ['$part'] },
  'GET /jobs/:id/parts-requests': { who: staff, params: job },
  'PUT /parts-requests/:id': { who: partsTeam, params: ['$partsRequest'], body: { status: 'prepared' } },
  'GET /parts-notes': { who: staff, query: { jobId: '$job' } },
  'POST /parts-notes': { who: staff, body: { id: '$new', jobId: '$job', text: 'Oil, please' } },
  'POST /parts-notes/read': { who: ['technician', 'parts'], body: { jobId: '$job', ids: ['$note'] } },
  'POST /parts-notes/done': { who: partsTeam, body: { jobId: '$job', ids: ['$note'] } },
  'GET /parts-inbox': { who: partsTeam },

  'GET /vehicles': { who: controller, query: { search: '$registration' }, foreign: 200 },
  'PUT /vehicles/:id/registration': { who: controller, params: ['$vehicle'], body: { registration: 'B2', ifTaken: 'move' } },
  'GET /vehicles/lookup': { who: staff, query: { registration: '$registration' } },
  'GET /vehicles/history': { who: controller, query: { registration: '$registration' }, foreign: 200 },
  'GET /jobs/:id/history': { who: staff, params: job },
  'PUT /jobs/:id/vehicle': { who: workshop, params: job, body: { mileage: 1000 } },

  'GET /import-formats': { who: controller },
  'GET /planner-names': { who: controller },
  'PUT /planner-names/:id': { who: controller, params: ['$plannerName'], body: { techId: null } },
  'PUT /import-headings': { who: controller, body: { kind: 'stock', heading: 'Bin', field: null } },
  'GET /import-runs/:id': { who: controller, params: ['$importRun'] },
  'POST /imports/:kind': { who: controller, params: ['stock'], csv: stockFile },
  'POST /imports/:kind/preview': { who: controller, params: ['stock'], csv: stockFile },
  'GET /planner-link': { who: controller },
  'POST /planner-link/keys': { who: controller, body: { name: 'DMS' } },
  'DELETE /planner-link/keys/:id': { who: controller, params: ['$plannerKey'] },
  'POST /planner/:kind': { who: planner, params: ['stock'], body: [{ partNumber: 'A1', description: 'Bulb', onHand: 4 }] },
  'POST /planner/documents': { who: planner, form: { id: '$new', registration: '$registration', date: TODAY } },
  'GET /planner/feed': { who: planner },

  // These come last, since they take away what the others need.
  'POST /customers/erase': { who: controller, body: { jobIds: job } },
  'POST /me/password': { who: staff, body: { currentPassword: PASSWORD, password: PASSWORD } },
  'POST /auth/logout': { who: staff },
  'DELETE /me': { who: staff },
};
