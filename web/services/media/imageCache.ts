/**
 * The HTTP cache is keyed by the signed URL and cannot be emptied at sign-out,
 * so images bypass it and are kept in Cache Storage.
 */

const CACHE_NAME = 'clasp.images';
const MAX_STORED_COUNT = 1500;
const MAX_MEMORY_COUNT = 400;

/** In order of insertion, oldest first. */
const objectUrls = new Map<string, string>();
let openedCache: Promise<Cache | undefined> | undefined;

const openTrimmedCache = async (): Promise<Cache> => {
  const cache = await caches.open(CACHE_NAME);
  const excessKeys = (await cache.keys()).slice(0, -MAX_STORED_COUNT);
  await Promise.all(excessKeys.map(key => cache.delete(key)));
  return cache;
};

/** Resolves with undefined where Cache Storage is unavailable, as on plain HTTP. */
const getCache = () =>
  (openedCache ??= openTrimmedCache().catch(() => undefined));

const loadBlob = async (uri: string, cacheKey: string): Promise<Blob> => {
  const cache = await getCache();
  const cachedResponse = await cache?.match(cacheKey);
  if (cachedResponse) {
    return cachedResponse.blob();
  }
  const response = await fetch(uri, {cache: 'no-store'});
  if (!response.ok) {
    throw new Error(`Image request failed with status ${response.status}`);
  }
  const blob = await response.blob();
  // A full quota only means that the image is downloaded again.
  cache?.put(cacheKey, new Response(blob)).catch(() => {});
  return blob;
};

const releaseObjectUrl = ([cacheKey, url]: [string, string]): void => {
  URL.revokeObjectURL(url);
  objectUrls.delete(cacheKey);
};

export const getLoadedImage = (cacheKey: string): string | undefined =>
  objectUrls.get(cacheKey);

/** Returns an object URL of the image. */
export const loadImage = async (
  uri: string,
  cacheKey: string,
): Promise<string> => {
  const blob = await loadBlob(uri, cacheKey);
  const url = objectUrls.get(cacheKey) ?? URL.createObjectURL(blob);
  objectUrls.set(cacheKey, url);
  [...objectUrls].slice(0, -MAX_MEMORY_COUNT).forEach(releaseObjectUrl);
  return url;
};

export const clearImageCache = async (): Promise<void> => {
  [...objectUrls].forEach(releaseObjectUrl);
  openedCache = undefined;
  await window.caches?.delete(CACHE_NAME);
};
