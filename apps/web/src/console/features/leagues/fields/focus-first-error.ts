import type { FormErrors } from '@mantine/form';

/** On a long form the invalid field may be scrolled out of view. */
export function focusFirstError(
  form: { getInputNode(path: string): HTMLElement | null },
  errors: FormErrors,
): void {
  const [path] = Object.keys(errors);
  if (path) form.getInputNode(path)?.focus();
}
