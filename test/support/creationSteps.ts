import { screen } from '@testing-library/react-native';

import { pressButton } from './interactions';

/** Presses `buttonName`, whose POST the server stores although the app receives no response. */
export async function submitWithLostResponse(platform, buttonName) {
  platform.network.interceptRequests(({ method }) =>
    method === 'POST' ? 'dropResponse' : undefined,
  );
  await pressButton(buttonName);
  await screen.findByText(/^Saved on your phone/);
  platform.network.interceptRequests();
}

export async function openUnsentItemForm() {
  await pressButton('More options');
  await pressButton('Edit');
}
