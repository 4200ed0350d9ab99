import { useEffect, useState, type ReactNode } from 'react';
import type { MailInbox } from '../mail-inbox';
import { getJson } from './requests';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MESSAGE_COUNT = 6;

export function Inbox(): ReactNode {
  const [messages, setMessages] = useState<MailInbox['messages']>([]);
  useEffect(() => {
    const loadMessages = (): void =>
      void getJson<MailInbox['messages']>('/inbox').then(setMessages);
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    loadMessages();
    return () => clearInterval(timer);
  }, []);

  return (
    <section aria-label="Inbox">
      <h2>Inbox</h2>
      <ul className="inbox">
        {messages.length === 0 && <li>Sign-in codes for any address arrive here.</li>}
        {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, subject, sentAt }) => (
          <li key={to + sentAt}>
            <b>{subject}</b>
            <small>
              {to} · {new Date(sentAt).toLocaleTimeString()}
            </small>
          </li>
        ))}
      </ul>
    </section>
  );
}
