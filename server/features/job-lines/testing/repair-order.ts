import type { TestDevice, TestServer } from '../../../testing/test-server';

export const addOrder = (controller: TestDevice, tech: TestDevice, tech2: TestDevice) =>
  controller.call('addJob', {
    body: {
      plannerRef: '8801',
      registration: 'KP19 RTA',
      plannedDate: '2027-02-03',
      allocatedTechId: tech.user.id,
      lines: [
        { description: 'Major service', minutes: 108 },
        { description: 'Recall', minutes: 30, payType: 'warranty' },
        { description: 'MOT', minutes: 42, techId: tech2.user.id },
      ],
    },
  });

export async function feedOf(server: TestServer, controller: TestDevice) {
  const { key } = await controller.call('addPlannerKey', { body: { name: 'DMS' } });
  const headers = { authorization: `Bearer ${key}` };
  return (await server.app.inject({ url: '/planner/feed', headers })).json().entries;
}
