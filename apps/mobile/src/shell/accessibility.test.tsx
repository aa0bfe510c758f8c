import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { buildEntry, buildReview, buildSession } from '@test/builders';
import { TODAY } from '@test/clock';
import { launchOnboardedApp } from '@test/launch-app';
import type { PhoneContents } from '@test/open-diary';
import { pressControl } from '@test/user-actions';

type Element = typeof screen.root;

const ENTRY = buildEntry(TODAY, 'Walked by the river.');
const REVIEW = buildReview({ kind: 'week', periodStart: '2027-01-04', periodEnd: '2027-01-10' });
const CONTENTS: PhoneContents = {
  entries: [
    ENTRY,
    buildEntry(TODAY, '', { source: 'voice', status: 'failed' }),
    buildEntry('2027-01-08', 'Swam by the river.'),
  ],
  sessions: [
    buildSession(ENTRY, {
      isCrisis: true,
      recurringPhrases: [{ text: 'by the river', dayKeys: ['2027-01-08', TODAY] }],
    }),
  ],
  reviews: [REVIEW],
  profile: { introText: 'I teach.' },
  preferences: { reminder: { enabled: true, time: '21:00', weekdays: [1] } },
};
const ROUTE_PARAMETERS: Record<string, string> = {
  dayKey: TODAY,
  id: ENTRY.id,
  kind: REVIEW.kind,
  periodEnd: REVIEW.periodEnd,
};

/** One path for each route file, so that a new screen is checked without a change here. */
function listRoutePaths() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!_layout|\+not-found)\.tsx$/.test(fileName))
    .map((fileName) =>
      `/${fileName}`
        .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
        .replace(/\[(\w+)\]/g, (_segment, name) => ROUTE_PARAMETERS[name])
        .replace(/^$/, '/'),
    );
}

/** `Pressable` gives its host view an `onClick`, and a `Text` keeps its `onPress`. */
function isControl({ type, props }: Element) {
  if (typeof type !== 'string') return false;
  return (
    ['TextInput', 'RCTSwitch', 'AndroidSwitch'].includes(type) || props.onClick || props.onPress
  );
}

function describeControl({ type, props }: Element) {
  return {
    // The system announces a text field as one.
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: (props['aria-label'] ?? props.accessibilityLabel)?.trim(),
  };
}

function expectLabelledControls() {
  const controls = screen.UNSAFE_root.findAll(isControl).map(describeControl);
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

test.each(listRoutePaths())('every control of %s has a role and a label', async (path) => {
  const profile = { ...CONTENTS.profile, onboarded: !path.startsWith('/onboarding') };

  await launchOnboardedApp({ ...CONTENTS, profile }, `${path}?index=0`);

  expect(screen).toHavePathname(path);
  expect(screen.queryByText('This is no longer here')).toBeNull();
  expectLabelledControls();
});

test.each([
  ['/', 'Type'],
  ['/', 'Record an entry'],
  ['/calendar', 'January 2027'],
  [`/session/${TODAY}`, 'More'],
  ['/settings/delete', 'Delete all data'],
  ['/settings/recovery', 'Enter a code'],
  ['/help', 'Country, United Kingdom'],
])(
  'every control of the sheet that %s opens with "%s" has a role and a label',
  async (path, label) => {
    await launchOnboardedApp(CONTENTS, path);

    await pressControl(label);

    expectLabelledControls();
  },
);
