/* global build -- the host puts `const build = { name, files }` in front of this file */

const keepBuild = async () => {
  await (await caches.open(build.name)).addAll(['/', ...build.files]);
  await self.skipWaiting();
};

const dropOtherBuilds = async () => {
  const others = (await caches.keys()).filter((name) => name !== build.name);
  await Promise.all(others.map((name) => caches.delete(name)));
};

const kept = (path) => caches.match(path, { cacheName: build.name });

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin) return;

  if (request.mode === 'navigate') {
    // The host comes first, so that a new build shows on the very next load.
    event.respondWith(fetch(request).catch(() => kept('/')));
  } else if (build.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((response) => response ?? fetch(request)));
  }
});
