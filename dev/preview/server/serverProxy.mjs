// A browser cannot set a header on a WebSocket, so the stand-in sends the token in the query.
function moveTokenToHeader(proxyRequest) {
  const [path, query] = proxyRequest.path.split('?');
  const token = new URLSearchParams(query).get('token');
  proxyRequest.path = path;
  proxyRequest.setHeader('Authorization', `Bearer ${token}`);
}

// A phone's web view is a top-level page, but its stand-in is a frame.
function allowFraming({ headers }) {
  delete headers['x-frame-options'];
  const policy = headers['content-security-policy'];
  if (policy) {
    headers['content-security-policy'] = policy.replace(
      /frame-ancestors[^;]*;?/,
      '',
    );
  }
}

/** Serves every path outside `basePath` from the Go server, so both share one origin. */
export function createServerProxy(basePath, serverUrl) {
  return {
    [`^(?!${basePath}|/$)`]: {
      target: serverUrl,
      ws: true,
      autoRewrite: true,
      configure(proxy) {
        proxy.on('proxyReqWs', moveTokenToHeader);
        proxy.on('proxyRes', allowFraming);
      },
    },
  };
}
