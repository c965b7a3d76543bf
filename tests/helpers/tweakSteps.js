import { enterText, pressButton, pressControl } from './renderApp';

/** Opens tweak entry from Today and fills it in for the A2 of the left ring finger. */
export async function fillTweakForm(pain) {
  await pressButton('Log a tweak');
  await pressControl('radio', 'Ring');
  await pressControl('radio', 'A2');
  await enterText('Pain', String(pain));
}

export function openTweakFromToday() {
  return pressButton(/^Left ring finger, A2/);
}
