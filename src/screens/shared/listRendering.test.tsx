import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/actions';
import { bookSlot } from '../../../test/bookingActions';
import { buildSearchResult, buildSlot } from '../../../test/factories/scheduling';
import { renderApp } from '../../../test/renderApp';

const mockHandleRender = jest.fn();

jest.mock('../../components/common/PagedList', () => {
  const { Profiler } = require('react');
  const actual = jest.requireActual('../../components/common/PagedList');
  return {
    ...actual,
    PagedList: (props) => (
      <Profiler id="list" onRender={mockHandleRender}>
        <actual.PagedList {...props} />
      </Profiler>
    ),
  };
});

async function countListRenders(runAction) {
  mockHandleRender.mockClear();
  await runAction();
  return mockHandleRender.mock.calls.length;
}

async function typeSearchText() {
  for (const text of ['h', 'he', 'hea', 'hear', 'heart']) {
    fireEvent.changeText(screen.getByLabelText('Name or specialty'), text);
    await advanceTime(200);
  }
}

beforeEach(() => renderApp({ doctors: [buildSearchResult()], slots: [buildSlot()] }));

it('does not re-render the search results while the user types', async () => {
  expect(await countListRenders(typeSearchText)).toBe(0);
});

it('re-renders the search results once typing pauses', async () => {
  await typeSearchText();

  expect(await countListRenders(() => advanceTime(100))).toBeGreaterThan(0);
});

it('does not re-render the slots and reviews during the Undo countdown', async () => {
  await bookSlot();
  await advanceTime(1000);

  const renderCount = await countListRenders(() => advanceTime(7000));

  expect(screen.getByText('Undo · 2')).toBeVisible();
  expect(renderCount).toBe(0);
});
