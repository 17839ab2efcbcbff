import { screen } from '@testing-library/react-native';
import { advanceTime, openTab } from '../../test/actions';
import { buildDoctorUser, buildPatient } from '../../test/factories/accounts';
import { buildReading } from '../../test/factories/readings';
import { buildAppointment, buildSearchResult } from '../../test/factories/scheduling';
import { buildSharedPatient } from '../../test/factories/sharing';
import { renderApp } from '../../test/renderApp';

const USERS = { patient: buildPatient(), doctor: buildDoctorUser() };

it.each([
  ['patient', 'Doctors', 'Dr. Amara Okafor'],
  ['patient', 'Health', 'George Tanaka'],
  ['patient', 'Visits', '1 upcoming'],
  ['patient', 'Account', 'Edit profile'],
  ['doctor', 'Doctors', 'Dr. Amara Okafor'],
  ['doctor', 'Health', 'George Tanaka'],
  ['doctor', 'Visits', '1 visit'],
  ['doctor', 'Account', 'Edit profile'],
])("loads a %s's %s tab in one round of requests", async (role, tab, expectedText) => {
  const { api } = await renderApp({
    latencyMs: 1000,
    user: USERS[role],
    appointments: [buildAppointment()],
    doctors: [buildSearchResult()],
    readings: [buildReading()],
    sharedPatients: [buildSharedPatient()],
  });
  await openTab(tab);
  const firstRoundCount = api.requests.length;

  await advanceTime(4000);

  expect(api.requests.slice(firstRoundCount).map(({ route }) => route)).toEqual([]);
  expect(screen.getByText(expectedText)).toBeVisible();
});
