/** Returns the thumbnail of a stored image: `/media/a1.jpg` gives `/media/a1-thumbnail.jpg`. */
export function getThumbnailUrl(url: string): string {
  return url.replace(/\.(jpg|png)$/, '-thumbnail.$1');
}
