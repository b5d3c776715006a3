import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { MessageList } from './MessageList';

const buildRow = (id) => ({ key: `${id}`, message: { text: `ข้อความที่ ${id}` } });

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('a thread of 2,000 messages renders only a window of the newest', async () => {
  const rows = Array.from({ length: 2000 }, (_, index) => buildRow(2000 - index));
  const query = { data: rows.map((row) => row.message) };
  render(<MessageList query={query} rows={rows} ownSide="store" />);

  fireEvent.scroll(screen.getByLabelText('ข้อความในแชท'), {
    nativeEvent: {
      contentOffset: { y: 0 },
      contentSize: { width: 390, height: 100_000 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.getByText('ข้อความที่ 2000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^ข้อความที่/).length).toBeLessThan(200);
});
