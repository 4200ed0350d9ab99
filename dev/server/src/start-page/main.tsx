import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { DEMO_ACCOUNTS } from '../seed/demo-accounts';
import { Inbox } from './Inbox';
import { PhonePanel } from './PhonePanel';
import { getJson, postEmail, type Addresses } from './requests';

function StartPage({ addresses }: { addresses: Addresses }): ReactNode {
  async function openConsole(): Promise<void> {
    await postEmail('/console-session', DEMO_ACCOUNTS.organizer.email);
    open(`${addresses.serverUrl}/console`);
  }

  return (
    <main>
      <aside>
        <h1>Matchday</h1>
        <ol>
          <li>
            On the referee’s phone, tap <b>Goal</b> and a number.
          </li>
          <li>Watch the score change on the fan’s phone.</li>
          <li>Turn on airplane mode, record more, and turn it off.</li>
        </ol>
        <button className="primary" onClick={openConsole}>
          Open the console as the organizer
        </button>
        <p>
          <a href={addresses.serverUrl} target="_blank">
            Public pages
          </a>{' '}
          ·{' '}
          <a href={`${addresses.serverUrl}/api/openapi.json`} target="_blank">
            OpenAPI
          </a>
        </p>
        <Inbox />
      </aside>
      <PhonePanel name="left" initialRole="referee" addresses={addresses} />
      <PhonePanel name="right" initialRole="fan" addresses={addresses} />
    </main>
  );
}

const addresses = await getJson<Addresses>('/addresses');
createRoot(document.getElementById('root') as HTMLElement).render(
  <StartPage addresses={addresses} />,
);
