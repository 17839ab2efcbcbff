import { chooseOption, fillField, openTab, pressButton } from './actions';

const SWIPE_STEP_COUNT = 10;

export async function openHealth(openApp, user, options?) {
  const page = await openApp(user, options);
  await openTab(page, 'Health');
  await page.getByText(/No readings yet|Recent readings/).waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  return page;
}

export async function addGlucose(page, text) {
  await pressButton(page, 'Add manually');
  await fillField(page, 'Glucose', text);
  await pressButton(page, 'Save reading');
}

export async function addBloodPressure(page, systolic, diastolic) {
  await pressButton(page, 'Add manually');
  await chooseOption(page, 'Blood pressure');
  await fillField(page, 'Systolic', systolic);
  await fillField(page, 'Diastolic', diastolic);
  await pressButton(page, 'Save reading');
}

/** Moves a finger from the centre of `locator` to its left edge. */
export async function swipeLeft(page, locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + (width / 2) * (1 - step / SWIPE_STEP_COUNT), y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
