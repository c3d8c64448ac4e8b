import { networkInterfaces } from 'node:os';

const EVERY_INTERFACE = ['0.0.0.0', '::'];

function reasonFor({ code }, { host, port }) {
  if (code === 'EADDRINUSE') return `port ${port} is in use. Set PORT to another.`;
  if (code === 'EACCES') return `this user may not open port ${port}. Set PORT to another.`;
  return `HOST must be an address of this machine, and ${host} is not (${code}).`;
}

export async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (cause) {
    throw new Error(reasonFor(cause, { host, port }), { cause });
  }
}

/** Where others reach the server. One that listens on every interface names its network's address. */
export function reachableOrigin(app) {
  const { address, port } = app.server.address();
  if (!EVERY_INTERFACE.includes(address)) return app.listeningOrigin;
  const outward = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return `http://${outward?.address ?? '127.0.0.1'}:${port}`;
}
