import { z } from 'zod';
import { done } from './fields';
import { controllers, route } from './route';

const diskUse = z.object({
  photoBytes: z.number(),
  videoBytes: z.number(),
  documentBytes: z.number(),
  databaseBytes: z.number().describe('The whole database, with any other dealerships on this server'),
  freeBytes: z.number().describe('On the disk of the server that answered'),
});
export type DiskUse = z.infer<typeof diskUse>;

const retention = z.object({
  videoMonths: z.int().min(1).max(120).nullable().describe('With null, videos are kept for good'),
});

export const storageRoutes = {
  getDiskUse: route({
    method: 'GET',
    path: '/disk-use',
    summary: "The room that the dealership's files and the database take, and what is free",
    access: controllers,
    response: diskUse,
    follows: 'settings',
  }),
  getRetention: route({
    method: 'GET',
    path: '/retention',
    summary: "How long finished jobs' videos are kept",
    access: controllers,
    response: retention,
    follows: 'settings',
  }),
  setRetention: route({
    method: 'PUT',
    path: '/retention',
    summary: "Set how long finished jobs' videos are kept. Older ones are deleted within the hour",
    access: controllers,
    body: retention,
    response: done,
  }),
};
