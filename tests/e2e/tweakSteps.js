import { pressButton, pressControl } from './preview';

export async function fillTweakForm(page) {
  await pressButton(page, 'Log a tweak');
  await pressControl(page, 'radio', 'Ring');
  await pressControl(page, 'radio', 'A2');
  await page.getByRole('textbox', { name: 'Pain' }).fill('5');
  await pressControl(page, 'radio', 'Left hand');
}

export async function saveTweak(page) {
  await fillTweakForm(page);
  await pressButton(page, 'Save tweak');
}
