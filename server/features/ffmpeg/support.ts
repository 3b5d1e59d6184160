import { conflict } from '../../platform/refusals';
import { findVideoTools, type VideoTools } from './tools';

let found: Promise<VideoTools> | undefined;

/** Looked for on first use, never at start-up, and again each time while missing, so installing it needs no restart. */
export async function videoTools(): Promise<VideoTools> {
  const tools = await (found ??= findVideoTools());
  if (!tools.available) found = undefined;
  return tools;
}

export const unavailableMessage = (reason: string) =>
  `Video is unavailable: ${reason} Tell whoever looks after it.`;

export async function requireVideoTools() {
  const tools = await videoTools();
  if (!tools.available) throw conflict('video_unavailable', unavailableMessage(tools.reason));
  return tools;
}
