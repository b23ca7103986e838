import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Overlay } from '@parchi/widgets';

import { DRAWER_SCREENS, STACK_SCREENS } from '../../src/navigation/screens';
import {
  expectHeading,
  field,
  fill,
  goBack,
  launchOnJob,
  launchShop,
  onAndroid,
  pressAndroidBack,
  rows,
  settle,
  stack,
  tap,
} from '../support/phone';

const overlays = () => screen.UNSAFE_queryAllByType(Overlay).map(({ props }) => props.label);

test('going back from a half-typed payment asks first, and never leaves the job', async () => {
  await launchOnJob();
  await tap('Add payment');
  await fill({ Amount: '700' });

  await goBack();
  expectHeading('Discard your changes?');
  await goBack();
  expect(field('Amount')).toHaveDisplayValue('700');

  await goBack();
  await tap('Discard');
  expectHeading('JOB-00001');
  expect(rows('SELECT * FROM payments')).toEqual([]);
});

test('going back from a correction closes its scanner first, and then asks', async () => {
  await launchOnJob();
  await tap('Edit intake');
  await fill({ Name: 'Ravi K' });
  await tap('Device', 'tab');
  await tap('Scan IMEI');

  await goBack();
  expect(overlays()).toEqual([]);
  await goBack();
  await tap('Discard');
  expectHeading('JOB-00001');
});

test('a sheet does not stay open on a screen that is no longer in front', async () => {
  await launchOnJob();
  await tap('Change status');
  await open('Scan');

  expect(overlays()).toEqual([]);
});

function currentScreen() {
  const { name, state } = stack().getState().routes.at(-1);
  return name === 'Home' ? (state?.routes[state.index].name ?? 'Dashboard') : name;
}

async function open(name) {
  const params = { jobId: rows('SELECT id FROM jobs')[0].id, kind: 'ready' };
  act(() => stack().navigate(...(name in DRAWER_SCREENS ? ['Home', { screen: name }] : [name, params])));
  await settle();
}

/** These lead away, or to another app. The job's menu is no overlay, and has a test of its own. */
const PASSED_OVER = /^(Go back|Menu|Close.*|Next|Back|Discard draft|Print|Share PDF|Call|More actions)$/;

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const buttonsByName = () =>
  new Map(screen.getAllByRole('button').map((button) => [button.props.accessibilityLabel ?? textOf(button), button]));

/** Taps each button, and backs out of whatever opens. Gives the names of the sheets and questions that did. */
async function tryEveryButton(name) {
  const opened = [];
  for (const label of [...buttonsByName().keys()].filter((label) => !PASSED_OVER.test(label))) {
    const button = buttonsByName().get(label);
    if (!button) continue;
    fireEvent.press(button);
    await settle();
    const from = currentScreen();
    for (let open = overlays(); open.length > 0; open = open.slice(0, -1)) {
      opened.push(open.at(-1));
      await pressAndroidBack();
      expect([label, currentScreen(), overlays()]).toEqual([label, from, open.slice(0, -1)]);
    }
    if (from !== name) await pressAndroidBack();
    if (currentScreen() !== name) await open(name);
  }
  return opened;
}

const SCREENS = [...Object.entries(DRAWER_SCREENS), ...Object.entries(STACK_SCREENS)]
  .filter(([, entry]) => entry.shown !== 'beforeSetup')
  .map(([name]) => name);

/** Shows that the taps do reach sheets. */
const SOME_SHEETS = { Job: ['Add payment', 'WhatsApp update'], NewJob: ['Scan IMEI'] };

for (const name of SCREENS) {
  onAndroid(`Back closes each sheet of ${name}, and then leaves it`, async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp');
    await launchShop({ jobs: [{}] });
    await open(name);
    expect(currentScreen()).toBe(name);

    await pressAndroidBack();
    expect([currentScreen(), exit.mock.calls.length]).toEqual(['Dashboard', name === 'Dashboard' ? 1 : 0]);

    await open(name);
    const opened = await tryEveryButton(name);
    // A correction has the same steps as a new job.
    for (const step of name === 'NewJob' ? ['Device', 'Photos', 'Checklist'] : []) {
      await tap(step, 'tab');
      opened.push(...(await tryEveryButton(name)));
    }
    expect(opened).toEqual(expect.arrayContaining(SOME_SHEETS[name] ?? []));
  });
}

onAndroid('Back closes the drawer and the job’s menu before anything else', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await launchOnJob();
  await tap('More actions');
  await pressAndroidBack();
  expect([currentScreen(), screen.queryByText('Delete job')]).toEqual(['Job', null]);

  await pressAndroidBack();
  await tap('Menu');
  await pressAndroidBack();
  expect(exit).not.toHaveBeenCalled();
});
