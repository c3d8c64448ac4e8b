// Keeps the page and its script, so that the web app opens with no connection. It never sees the API's data.
const CACHE = 'app-shell';
const SLOW_MS = 3000;

/** Stores the page only once its scripts are stored, and then drops those of earlier releases. */
async function keep(page) {
  const cache = await caches.open(CACHE);
  const html = await page.clone().text();
  const scripts = [...html.matchAll(/<script src="(\/_expo\/[^"]+)"/g)].map(([, path]) => path);
  if (scripts.length === 0) return;
  for (const path of scripts) if (!(await cache.match(path))) await cache.add(path);
  await cache.put('/', page);
  const wanted = ['/', ...scripts];
  for (const request of await cache.keys()) {
    if (!wanted.includes(new URL(request.url).pathname)) await cache.delete(request);
  }
}

async function freshOrKeptPage(event) {
  const kept = await caches.match('/');
  const page = await fetch('/', { signal: kept && AbortSignal.timeout(SLOW_MS) }).catch(() =>
    Response.error(),
  );
  if (!page.ok) return kept ?? page;
  event.waitUntil(keep(page.clone()));
  return page;
}

self.addEventListener('install', (event) =>
  event.waitUntil(
    fetch('/')
      .then(keep)
      .then(() => self.skipWaiting()),
  ),
);

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname === '/') event.respondWith(freshOrKeptPage(event));
  else if (pathname.startsWith('/_expo/')) {
    event.respondWith(
      caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(event.request)),
    );
  }
});
