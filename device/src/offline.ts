async function keep(page: string): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  const cache = await caches.open(`intray ${page}`);
  const filesAmong = (entries: PerformanceEntry[]): string[] =>
    (entries as PerformanceResourceTiming[])
      .map(({ name }) => name)
      .filter((url) => /\.(js|woff2)$|\/logos\//.test(url));

  const wanted = new Set([
    location.origin + page,
    ...filesAmong(performance.getEntriesByType('resource')),
  ]);
  const before = (await cache.keys()).map(({ url }) => url);
  const isNewBuild = [...document.scripts].some(
    ({ src }) => wanted.has(src) && !before.includes(src),
  );
  await cache.addAll([...wanted]);
  for (const url of before) if (isNewBuild && !wanted.has(url)) await cache.delete(url);

  new PerformanceObserver((list) => {
    const later = filesAmong(list.getEntries()).filter(
      (url) => !wanted.has(url) && wanted.add(url),
    );
    cache.addAll(later).catch(() => undefined);
  }).observe({ type: 'resource', buffered: true });
}

/** Keeps a page with all that it loads, for the service worker. Where a browser forbids that, it works online only. */
export function keepForOffline(page: string): void {
  addEventListener('load', () => void keep(page).catch(() => undefined));
}
