import { pressButton, pressControl } from './renderApp';

const SCALE_NAMES = { soreness: 'Soreness', sleep: 'Sleep', energy: 'Energy' };

/** Selects any of `soreness`, `sleep` and `energy` on the open check-in form. */
export async function selectRatings(ratings) {
  for (const [field, value] of Object.entries(ratings)) {
    await pressControl('radio', new RegExp(`^${SCALE_NAMES[field]} ${value}`));
  }
}

/** Opens the check-in from Today, fills it in and saves it. */
export async function submitCheckIn(ratings) {
  await pressButton('Check in');
  await selectRatings(ratings);
  await pressButton('Save check-in');
}
