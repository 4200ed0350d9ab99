function buildUrl(baseUrl, endpoint, { params, query }) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return `${baseUrl}/api${path}?${new URLSearchParams(query)}`;
}

function buildBody({ body, file }) {
  if (file === undefined) return JSON.stringify(body);
  const form = new FormData();
  form.append('file', file);
  return form;
}

/** Unlike an ApiClient, resolves with any status, and with fields that the schema would strip. */
export async function sendRouteRequest(app, endpoint, request, user) {
  const response = await fetch(buildUrl(app.baseUrl, endpoint, request), {
    method: endpoint.method,
    headers: {
      ...(user && { authorization: `Bearer ${user.tokens.accessToken}` }),
      ...(request.body !== undefined && { 'content-type': 'application/json' }),
    },
    body: buildBody(request),
  });
  return {
    status: response.status,
    etag: response.headers.get('etag'),
    text: await response.text(),
  };
}

/** The sync routes refuse an item inside a response with status 200. */
export function isRefusal({ status, text }) {
  return (status >= 400 && status < 500) || text.includes('"status":"rejected"');
}
