import { useState } from 'react';

import type { DeviceControls } from '../device/deviceControls';
import { renderRoot } from '../renderRoot';
import { DevicePanel } from './DevicePanel';
import { InboxPanel } from './InboxPanel';
import { LinkPanel } from './LinkPanel';
import { LocationPanel } from './LocationPanel';
import { LoginPanel } from './LoginPanel';
import { PermissionPanel } from './PermissionPanel';

function PreviewFrame() {
  const [device, setDevice] = useState<DeviceControls>();

  return (
    <>
      <iframe
        title="Nabura"
        src="/"
        onLoad={event => setDevice(event.currentTarget.contentWindow?.device)}
      />
      <div className="controls">
        <h1>nabura preview</h1>
        {device && (
          <>
            <LoginPanel device={device} />
            <LocationPanel device={device} />
            <DevicePanel device={device} />
            <PermissionPanel device={device} />
            <LinkPanel device={device} />
            <InboxPanel />
          </>
        )}
      </div>
    </>
  );
}

renderRoot('frame', <PreviewFrame />);
