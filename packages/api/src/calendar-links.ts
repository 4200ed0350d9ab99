/** The links that make a calendar app subscribe to the feed at `feedUrl`. */
export function getSubscriptionLinks(feedUrl: string): { webcal: string; google: string } {
  const webcal = feedUrl.replace(/^https?:/, 'webcal:');
  const google = `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcal)}`;
  return { webcal, google };
}
