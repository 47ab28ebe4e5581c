import { PROJECT_CENTER } from '../factories/projects';
import { enterText, fireMapEvent, pressButton } from './interactions';

/** Picks the local date and time of `localTime` (`2027-03-28T00:15`) in the field `label`. */
export async function pickDateTime(platform, label, localTime) {
  platform.datePicker.openDialog.mockResolvedValue(new Date(localTime));
  await pressButton(new RegExp(`^${label}, Date`));
  await pressButton(new RegExp(`^${label}, Time`));
}

/** Opens the form from a project's event list and fills its required fields. */
export async function fillNewEvent(title) {
  await pressButton('New event');
  await enterText('Title', title);
  await enterText('Meeting point', 'Molenplein');
  await fireMapEvent('press', PROJECT_CENTER);
}
