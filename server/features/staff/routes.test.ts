import { expect } from 'vitest';
import { DEMO_PASSWORD } from '../../demo/accounts';
import { test } from '../../testing/fixtures';
import { listen } from '../../testing/listen';

const sam = {
  displayName: 'Sam Reed',
  email: 'sam@dealer.example',
  role: 'technician',
  password: 'torque wrench',
};
const signIn = (server, email, password) => server.call('signIn', { body: { email, password } });
const change = (controller, { user }, body) =>
  controller.call('changeStaff', { params: { id: user.id }, body });

test('a new member of staff can sign in, and is listed by their own dealership alone', async ({
  server,
  controller,
  other,
}) => {
  const added = await controller.call('addStaff', { body: { ...sam, email: ' Sam@Dealer.example ' } });
  expect(added).toEqual({ ...(await signIn(server, sam.email, sam.password)).user, plannerCode: null });
  expect(await controller.call('listStaff')).toContainEqual(added);
  expect(await other.call('listStaff')).toMatchObject([other.user]);
  await expect(change(other, { user: added }, { active: false })).rejects.toMatchObject({ status: 404 });
  await expect(
    other.call('resetStaffPassword', { params: { id: added.id }, body: { password: 'taken over now' } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a used e-mail address and a short password are refused beside their fields', async ({
  controller,
  tech,
}) => {
  const used = { fields: { email: 'That e-mail address already has an account' } };
  await expect(
    controller.call('addStaff', { body: { ...sam, email: tech.user.email } }),
  ).rejects.toMatchObject(used);
  await expect(change(controller, tech, { email: 'controller@other.example' })).rejects.toMatchObject(used);
  await expect(controller.call('addStaff', { body: { ...sam, password: 'short' } })).rejects.toMatchObject({
    fields: { password: 'Use at least 10 characters' },
  });
});

test('deactivating signs a technician out and returns their jobs to the board', async ({
  server,
  controller,
  tech,
}) => {
  const job = await tech.job('1042');
  await change(controller, tech, { active: false });
  await expect(tech.call('getProfile')).rejects.toMatchObject({ status: 401 });
  await expect(signIn(server, tech.user.email, DEMO_PASSWORD)).rejects.toMatchObject({ code: 'deactivated' });
  expect(await controller.call('getJob', { params: { id: job.id } })).toMatchObject({
    allocatedTechId: null,
  });

  await change(controller, tech, { active: true });
  await expect(tech.call('getProfile')).rejects.toMatchObject({ status: 401 });
  expect((await signIn(server, tech.user.email, DEMO_PASSWORD)).user).toEqual(tech.user);
});

test('deactivating someone closes their open socket at once', async ({ server, controller, parts }) => {
  const { socket, changes } = await listen(server, 'parts');
  await change(controller, parts, { active: false });
  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  expect(changes).toEqual([]);
});

test('the last controller must hand over first, and a new role applies at once', async ({
  controller,
  parts,
}) => {
  for (const body of [{ role: 'parts' }, { active: false }]) {
    await expect(change(controller, controller, body)).rejects.toMatchObject({ code: 'last_controller' });
  }
  await change(controller, parts, { role: 'controller' });
  const outcomes = await Promise.allSettled([
    change(controller, controller, { role: 'parts' }),
    change(parts, parts, { role: 'parts' }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const steppedDown = outcomes[0].status === 'fulfilled' ? controller : parts;
  await expect(steppedDown.call('listStaff')).rejects.toMatchObject({ status: 403 });
});

test('a reset password signs its owner out and lifts their lock-out', async ({
  server,
  controller,
  tech,
}) => {
  for (let tries = 0; tries < 10; tries++) await signIn(server, tech.user.email, 'forgotten').catch(() => {});
  await expect(signIn(server, tech.user.email, DEMO_PASSWORD)).rejects.toMatchObject({ status: 429 });

  const body = { password: 'a fresh start' };
  await controller.call('resetStaffPassword', { params: { id: tech.user.id }, body });
  await expect(tech.call('getProfile')).rejects.toMatchObject({ status: 401 });
  await expect(signIn(server, tech.user.email, DEMO_PASSWORD)).rejects.toMatchObject({ status: 401 });
  expect((await signIn(server, tech.user.email, body.password)).user.id).toBe(tech.user.id);
  await expect(
    controller.call('resetStaffPassword', { params: { id: controller.user.id }, body }),
  ).rejects.toMatchObject({ status: 403 });
});

test('changing your password needs the old one, and signs out only your other devices', async ({
  server,
  tech,
}) => {
  const tablet = await server.signIn('tech');
  const password = 'a fresh start';
  await expect(
    tech.call('changePassword', { body: { currentPassword: 'wrong', password } }),
  ).rejects.toMatchObject({
    status: 400,
    fields: { currentPassword: 'That is not your current password' },
  });
  await tech.call('changePassword', { body: { currentPassword: DEMO_PASSWORD, password } });
  expect((await tech.call('getProfile')).user).toEqual(tech.user);
  await expect(tablet.call('getProfile')).rejects.toMatchObject({ status: 401 });
  expect((await signIn(server, tech.user.email, password)).user).toEqual(tech.user);
});
