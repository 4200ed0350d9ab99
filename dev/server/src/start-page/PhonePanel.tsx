import {
  buildPreviewUrl,
  DEFAULT_SWITCHES,
  type PreviewCommand,
  type Switches,
} from '@league/preview/protocol';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { DEMO_ACCOUNTS, type DemoRole } from '../seed/demo-accounts';
import { postEmail, type Addresses } from './requests';

const SIGNED_OUT = 'signed out';
const ROLES = [...(Object.keys(DEMO_ACCOUNTS) as DemoRole[]), SIGNED_OUT] as const;

const SWITCH_LABELS: Record<keyof Switches, string> = {
  isAirplaneMode: 'Airplane mode',
  isCameraAllowed: 'Camera allowed',
  isMicrophoneAllowed: 'Microphone allowed',
  isPushAllowed: 'Notifications allowed',
  isPushPromptAnswered: 'Notification prompt answered',
  isVoicePackInstalled: 'Voice pack installed',
};

interface PhonePanelProps {
  /** Each name has its own storage. */
  name: string;
  initialRole: DemoRole;
  addresses: Addresses;
}

export function PhonePanel({ name, initialRole, addresses }: PhonePanelProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [role, setRole] = useState<(typeof ROLES)[number]>(initialRole);
  const [previewUrl, setPreviewUrl] = useState<string>();
  const [switches, setSwitches] = useState(DEFAULT_SWITCHES);

  useEffect(() => {
    const signIn =
      role === SIGNED_OUT
        ? Promise.resolve(null)
        : postEmail('/phone-session', DEMO_ACCOUNTS[role].email);
    void signIn.then((session) => {
      setSwitches(DEFAULT_SWITCHES);
      setPreviewUrl(
        buildPreviewUrl({ ...addresses, phoneName: name }, { session, switches: DEFAULT_SWITCHES }),
      );
    });
  }, [addresses, name, role]);

  function sendCommand(command: PreviewCommand): void {
    frame.current?.contentWindow?.postMessage(command, addresses.previewUrl);
  }

  function changeSwitches(changes: Partial<Switches>): void {
    setSwitches({ ...switches, ...changes });
    sendCommand({ type: 'setSwitches', switches: changes });
  }

  return (
    <section className="phone" aria-label={`${name} phone`}>
      <div className="chips">
        {ROLES.map((option) => (
          <button key={option} aria-pressed={option === role} onClick={() => setRole(option)}>
            {option}
          </button>
        ))}
      </div>
      <iframe
        key={previewUrl}
        ref={frame}
        title={`${name} phone`}
        src={previewUrl}
        allow="clipboard-read; clipboard-write"
      />
      <div className="chips">
        {(Object.keys(SWITCH_LABELS) as (keyof Switches)[]).map((key) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={switches[key]}
              onChange={(event) => changeSwitches({ [key]: event.target.checked })}
            />
            {SWITCH_LABELS[key]}
          </label>
        ))}
        <button onClick={() => sendCommand({ type: 'restart' })}>Restart app</button>
      </div>
      <form
        className="chips"
        action={(data) =>
          sendCommand({ type: 'sayPhrase', transcript: String(data.get('phrase')) })
        }
      >
        <input
          type="text"
          name="phrase"
          aria-label="Phrase"
          defaultValue="gol del 9 local"
          required
        />
        <button>Say after tapping Voice</button>
      </form>
    </section>
  );
}
