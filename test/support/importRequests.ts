/** Posts `file` to /imports/`path` as multipart, after `fields`. An object field is sent as JSON. */
export async function sendImportRequest(
  { serverUrl, token }: { serverUrl: string; token: string },
  path: string,
  file: string | Uint8Array,
  fields = {},
) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields))
    body.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  body.append('file', new Blob([file]), 'list');
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${serverUrl}/imports/${path}`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}
