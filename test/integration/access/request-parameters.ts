function listValues(value, path) {
  const isContainer = typeof value === 'object' && value !== null;
  const children = isContainer ? Object.entries(value) : [];
  return [
    { path, value },
    ...children.flatMap(([key, child]) => listValues(child, [...path, key])),
  ];
}

/**
 * Every value in `request` at any depth, with a path such as `['body', 'rows', '0', 'date']`.
 * An optional field of `endpoint` that `request` leaves out has the value undefined.
 */
export function listParameters(endpoint, request) {
  return ['params', 'query', 'body'].flatMap((part) => {
    const names = Object.keys({ ...endpoint[part]?.shape, ...request[part] });
    return names.flatMap((name) => listValues(request[part]?.[name], [part, name]));
  });
}

/** A copy of `container` that has `value` at `path`. */
export function replaceParameter(container, [key, ...remainingPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length > 0 ? replaceParameter(copy[key], remainingPath, value) : value;
  return copy;
}
