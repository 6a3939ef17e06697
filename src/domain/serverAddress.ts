import { z } from 'zod';
import { breaks } from './rules';
import { plainDigits } from './text';

/** Loopback, mDNS and private IPv4 hosts. They default to HTTP, having no public certificate. */
const PRIVATE_HOST_PATTERN =
  /^(localhost|[\w.-]+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)([:/]|$)/i;

/** Returns the canonical URL of `input`, which keys the local database, or null if it is invalid. */
export function normalizeServerUrl(input: string): string | null {
  const text = plainDigits(input).replace(/\s/g, '');
  const scheme = PRIVATE_HOST_PATTERN.test(text) ? 'http://' : 'https://';
  let url: URL;
  try {
    url = new URL(/^[a-z]+:\//i.test(text) ? text : scheme + text);
  } catch {
    return null;
  }
  if (!/^https?:$/.test(url.protocol) || url.username || url.password) return null;
  // A URL copied from the browser build includes its /app base path.
  const basePath = url.pathname.replace(/\/app(\/.*)?$/i, '').replace(/\/+$/, '');
  return url.origin.toLowerCase().replace(/\.(?=(:\d+)?$)/, '') + basePath;
}

/** Whether `input` resolves to an HTTP URL, which release builds on phones may block. */
export function isCleartextAddress(input: string): boolean {
  return normalizeServerUrl(input)?.startsWith('http://') ?? false;
}

/** Strips `https://` for display. `http://` is kept to indicate an unencrypted connection. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

export const serverAddressSchema = z.object({
  serverUrl: z
    .string()
    .max(300, { abort: true })
    .refine((value) => normalizeServerUrl(value) !== null, breaks('serverAddress'))
    .overwrite((value) => normalizeServerUrl(value) ?? value),
});
