import { useState } from 'react';

import type { DeviceControls } from '../device/deviceControls';

export function LinkPanel({ device }: { device: DeviceControls }) {
  const [text, setText] = useState('');

  return (
    <section className="wide">
      <h2>Link or QR code</h2>
      <div className="row">
        <input
          type="text"
          aria-label="Link or QR code text"
          placeholder="nabura://…"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button disabled={!text} onClick={() => device.openLink(text)}>
          Open link
        </button>
        <button disabled={!text} onClick={() => device.scanCode(text)}>
          Show to scanner
        </button>
      </div>
    </section>
  );
}
