import { z } from 'zod';
import { id, money, requiredText } from './fields';
import { controllers, roles, route } from './route';
import { fuelList } from './vhc-template';

const menuItem = z.object({
  id,
  dealershipId: id,
  name: z.string(),
  /** Empty for work that fits every make. */
  makes: z.array(z.string()),
  /** Empty for work that fits every model of those makes. */
  models: z.array(z.string()),
  /** Empty where the menu does not say, and the name then decides. */
  fuels: fuelList.default([]),
  /** The items whose work is part of this one, and so is not charged beside it. */
  includes: z.array(id).default([]),
  /** Charged once, however many of a job's findings offer it. */
  oncePerJob: z.boolean().default(false),
  labourMinutes: z.number(),
  partsPrice: money,
  labourPrice: money,
  /** It has no set price, so it cannot be quoted: choosing it asks a controller for one. */
  priceOnRequest: z.boolean().default(false),
  outsideVat: z.boolean(),
  active: z.boolean(),
});
export type MenuItem = z.infer<typeof menuItem>;

export const workName = requiredText(200, 'Name the work');
export const labourMinutes = z
  .int('Enter whole minutes, such as 48')
  .min(0, 'Enter 0 or more')
  .max(6000, 'Enter 6,000 minutes or fewer');

const names = z.array(requiredText(60)).max(100, 'List at most 100');

export const MAX_INCLUDED = 500;

export const menuItemFields = z.object({
  name: workName,
  makes: names,
  models: names,
  fuels: fuelList,
  includes: z.array(id).max(MAX_INCLUDED, `List at most ${MAX_INCLUDED}`),
  oncePerJob: z.boolean(),
  labourMinutes,
  partsPrice: money,
  labourPrice: money,
  priceOnRequest: z.boolean(),
  outsideVat: z.boolean(),
  active: z.boolean(),
});
export type MenuItemFields = z.infer<typeof menuItemFields>;

export const menuRoutes = {
  listMenuItems: route({
    method: 'GET',
    path: '/menu-items',
    summary:
      'The price menu by name: all of it, or the active items that fit a make and, if given, a model and a fuel',
    access: roles,
    query: z.object({
      make: z.string().max(100).optional(),
      model: z.string().max(100).optional(),
      fuelType: z.string().max(40).optional(),
    }),
    response: z.array(menuItem),
    stored: true,
    follows: 'menu',
  }),
  saveMenuItem: route({
    method: 'PUT',
    path: '/menu-items/:id',
    summary: 'Change a menu item, or make one under a new UUID',
    access: controllers,
    body: menuItemFields.partial(),
    response: menuItem,
  }),
};
