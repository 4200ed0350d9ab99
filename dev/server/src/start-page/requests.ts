export interface Addresses {
  serverUrl: string;
  previewUrl: string;
}

export async function getJson<Result>(path: string): Promise<Result> {
  return (await fetch(path)).json();
}

export async function postEmail(path: string, email: string): Promise<unknown> {
  const init = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email }),
  };
  return (await fetch(path, init)).json();
}
