/** The compressed size of the JavaScript that `page` has loaded. */
export function measureScriptBytes(page) {
  return page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter((resource) => resource.name.endsWith('.js'))
      .reduce((sum, resource) => sum + resource.encodedBodySize, 0),
  );
}
