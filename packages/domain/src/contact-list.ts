const EMAIL_PATTERN = /[^\s<>(),;:"]+@[^\s<>(),;:"]+/g;

export interface Contact {
  email: string;
  displayName?: string;
}

function parseEntry(entry: string): Contact[] {
  const emails: string[] = entry.match(EMAIL_PATTERN) ?? [];
  const name = entry
    .replace(EMAIL_PATTERN, ' ')
    .replace(/[\s<>(),;:"]+/g, ' ')
    .replace(/^[\s-]+|[\s-]+$/g, '');
  const displayName = emails.length === 1 && name ? name : undefined;
  return emails.map((email) => ({ email: email.toLowerCase(), displayName }));
}

function parseLine(line: string): Contact[] {
  const contacts = parseEntry(line);
  return contacts.length > 1 ? line.split(/[,;]/).flatMap(parseEntry) : contacts;
}

/** Reads addresses, with or without names, as pasted from a spreadsheet, chat or mail header. */
export function parseContactList(text: string): { contacts: Contact[]; invalidLines: string[] } {
  const lines = text.split('\n').map((line) => line.trim());
  const contactsByEmail = new Map(
    lines.flatMap(parseLine).map((contact) => [contact.email, contact]),
  );
  return {
    contacts: [...contactsByEmail.values()],
    invalidLines: lines.filter((line) => line !== '' && parseLine(line).length === 0),
  };
}
