import { useEffect, useState } from 'react';

import type { Mail } from '../../stack/mailInbox';
import { listMails } from '../../stack/toolsClient';

const POLL_INTERVAL_MS = 1500;

export function InboxPanel() {
  const [mails, setMails] = useState<Mail[] | null>([]);

  useEffect(() => {
    const loadMails = () => listMails(window.location.origin).then(setMails, () => setMails(null));
    void loadMails();
    const interval = setInterval(loadMails, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <section className="wide inbox">
      <h2>Mail inbox</h2>
      {mails === null && <p role="alert">The inbox is unreachable. Is npm run dev running?</p>}
      {mails?.length === 0 && <p>Sign-in codes and other mail from the server arrive here.</p>}
      {mails?.map(mail => (
        <details key={mail.id}>
          <summary>
            {mail.subject}
            <small>
              {mail.recipient} · {new Date(mail.receivedAt).toLocaleTimeString()}
            </small>
          </summary>
          <pre>{mail.text}</pre>
        </details>
      ))}
    </section>
  );
}
