import { useState } from 'react';

import type { TestLogin } from '../../testLogins';
import type { DeviceControls } from '../device/deviceControls';

const LOGINS: { login: TestLogin; label: string }[] = [
  { login: 'resident', label: 'Resident' },
  { login: 'organiser', label: 'Organiser' },
  { login: 'surveyor', label: 'Surveyor' },
  { login: 'newUser', label: 'New user' },
];

export function LoginPanel({ device }: { device: DeviceControls }) {
  const [errorMessage, setErrorMessage] = useState('');

  function handleClick(login: TestLogin) {
    setErrorMessage('');
    device.signInAs(login).catch(error => setErrorMessage(String(error)));
  }

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="buttons">
        {LOGINS.map(({ login, label }) => (
          <button key={login} className="primary" onClick={() => handleClick(login)}>
            {label}
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <a href="." target="_blank" rel="noopener">
        Open a second phone
      </a>
    </section>
  );
}
