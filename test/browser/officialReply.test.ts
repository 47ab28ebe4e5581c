import { setUpPreview } from './support/preview';

const TITLE = 'Broken swing in the playground';
const JOURNEY_TIMEOUT_MS = 300_000;

const REVIEWS = [
  { status: 'Under review', reply: 'The parks team is having a look.' },
  { status: 'Planned', reply: 'A new swing arrives on Thursday.' },
  { status: 'Done', reply: 'The new swing is up.' },
];

const preview = setUpPreview();

async function postReport({ tapControl, fillField, waitForText }) {
  await tapControl('Map');
  await tapControl('Add to the map');
  await tapControl('Report');
  await fillField('Title', TITLE);
  await tapControl('Save');
  await waitForText('No comments yet.');
  await tapControl('Back');
}

async function publishReview({ tapControl, fillField, waitForText }, { status, reply }) {
  await tapControl('Reply as organiser');
  await tapControl(status);
  await fillField('Your reply', reply);
  await tapControl('Publish reply');
  await waitForText('Reply as organiser');
}

test(
  'the author of a report sees each step from posted to completed',
  async () => {
    const author = await preview.launchPhone('resident');
    await postReport(author);
    await author.tapControl('Feed');
    const organiser = await preview.launchPhone('organiser');
    await organiser.tapControl(TITLE);

    for (const review of REVIEWS) {
      await publishReview(organiser, review);

      await author.tapControl('Updates');
      await author.tapControl(review.reply);
      await author.waitForText(`${review.status} · reply from the organiser`);
      expect(await author.locateText(review.reply).isVisible()).toBe(true);

      await author.tapControl('Back');
      await author.tapControl('Back');
    }
  },
  JOURNEY_TIMEOUT_MS,
);
