import { useState } from 'react';

/** State that is mirrored in the URL, so that a reload, Back or a copied link restores it. */
export function useSearchParameter(name: string): [string, (value: string) => void] {
  const [value, setValue] = useState(() => new URLSearchParams(location.search).get(name) ?? '');

  function updateValue(nextValue: string): void {
    const url = new URL(location.href);
    if (nextValue) url.searchParams.set(name, nextValue);
    else url.searchParams.delete(name);
    setValue(nextValue);
    history.replaceState(null, '', url);
  }
  return [value, updateValue];
}
