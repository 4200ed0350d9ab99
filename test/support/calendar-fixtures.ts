import ICAL from 'ical.js';

function getProperties(component) {
  const [, properties] = component.toJSON();
  return Object.fromEntries(properties.map(([name, , , value]) => [name, value]));
}

/** Downloads a feed and parses it with ical.js, which shares no code with the server's writer. */
export async function readCalendar(url) {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return {
    name: calendar.getFirstPropertyValue('x-wr-calname'),
    events: calendar.getAllSubcomponents('vevent').map(getProperties),
  };
}
