import type { z } from 'zod';
import type { ActionFields } from './fields';

export const roles = ['technician', 'controller', 'parts'] as const;
export const workshop = ['technician', 'controller'] as const;
export const controllers = ['controller'] as const;
export type Role = (typeof roles)[number];

export const lanes = ['clock', 'edits', 'files'] as const;
export type Lane = (typeof lanes)[number];

/** What a live update says has changed. Only `job` comes with an id. */
export type Topic = 'job' | 'day' | 'menu' | 'stock' | 'tyres' | 'settings';
export type Aspect = 'vhc' | 'checklist' | 'parts' | 'time' | 'media' | 'history';
export interface Change {
  topic: Topic;
  jobId?: string;
  /** Nothing else about the job has changed. */
  aspect?: Aspect;
  /** The listening device made the change itself. */
  own?: true;
}

/** Every answer carries the server's time, which also tells our server from a Wi-Fi portal or a proxy. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const TRANSCRIBE_PATH = '/voice/transcribe';

/** One definition gives the server's validation, the client's types and the OpenAPI reference. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: 'public' | readonly Role[];
  query?: z.ZodObject;
  body?: z.ZodObject;
  response: z.ZodType;
  /** A write that the phone can queue, and the lane in which it waits. */
  lane?: Lane;
  /** The handler recognises a repeat by the record's own id, so its answer need not be kept. */
  handlesRepeats?: true;
  /** A read that the phone fetches ahead and keeps for working offline. */
  stored?: true;
  /** The live updates that make this read stale: `job` unless given. All but a price list also follow `settings`. */
  follows?: Topic | readonly Topic[];
  /** The only side of a job that this write changes or this read shows. It spares phones most fetches after a tap. */
  aspect?: Aspect;
  /** A read of many queries, between which others may write. */
  lengthy?: true;
}

/** The long lists that every device keeps. The server reads one once for each change to it. */
export const isPriceList = (topic: Route['follows']) => topic === 'menu' || topic === 'tyres';

export function makesStale({ topic, aspect }: Change, read: Pick<Route, 'follows' | 'aspect'>) {
  if (topic === 'settings') return !isPriceList(read.follows);
  return [read.follows ?? 'job'].flat().includes(topic) && (!aspect || (read.aspect ?? aspect) === aspect);
}

export const route = <const Definition extends Route>(definition: Definition) => definition;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
export type ResponseOf<R extends Route> = z.output<R['response']>;

type Part<Name extends string, Value> = object extends Value
  ? Partial<Record<Name, Value>>
  : Record<Name, Value>;

type BodyOf<R> = R extends { body: infer Body extends z.ZodType } ? z.input<Body> : object;

export type InputOf<R extends Route> = Part<'params', ParamsOf<R>> &
  (R extends { query: infer Query extends z.ZodType } ? Part<'query', z.input<Query>> : unknown) &
  Part<'body', R extends { lane: Lane } ? Omit<BodyOf<R>, keyof ActionFields> & ActionFields : BodyOf<R>>;

/** Any route's input, for code that handles all routes alike. */
export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: object;
}

export const paramNames = (path: string): string[] => path.match(/(?<=:)\w+/g) ?? [];

export function urlPath(path: string, { params = {}, query = {} }: AnyInput): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)]));
  return given.length ? `${filled}?${search.toString()}` : filled;
}
