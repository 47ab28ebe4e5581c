import { useState } from 'react';
import { useStore } from 'zustand';

import { LANDMARKS } from '../../neighbourhood/landmarks';
import type { LandmarkName } from '../../neighbourhood/landmarks';
import type { DeviceControls } from '../device/deviceControls';
import { Select } from './Select';

const LABEL_BY_LANDMARK: Record<LandmarkName, string> = {
  home: 'Home',
  square: 'Molenplein',
  mill: 'Mill',
  school: 'School',
  park: 'Lindenpark',
  lock: 'Lock',
  harbour: 'Harbour',
  station: 'Station',
  sportsGround: 'Sports ground',
};

export function LocationPanel({ device }: { device: DeviceControls }) {
  const position = useStore(device.store, state => state.position);
  const [landmarkName, setLandmarkName] = useState<LandmarkName>('park');
  const destination = LANDMARKS[landmarkName];

  function jumpToDestination() {
    device.stopRoute();
    device.store.setState({ position: destination });
  }

  return (
    <section>
      <h2>
        Position
        <small>
          {position.lat.toFixed(4)}, {position.lng.toFixed(4)}
        </small>
      </h2>
      <Select
        label="Destination"
        value={landmarkName}
        labelByValue={LABEL_BY_LANDMARK}
        onChange={setLandmarkName}
      />
      <div className="buttons">
        <button onClick={() => void device.playRoute(destination, 'walk')}>Walk there</button>
        <button onClick={() => void device.playRoute(destination, 'cycle')}>Cycle there</button>
        <button onClick={jumpToDestination}>Jump there</button>
        <button onClick={device.stopRoute}>Stand still</button>
      </div>
    </section>
  );
}
