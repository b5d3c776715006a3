import { groupDates, listDates } from './dateRanges';

test('a range lists its dates across a month boundary', () => {
  expect(listDates({ firstDate: '2027-01-31', lastDate: '2027-02-01' })).toEqual([
    '2027-01-31',
    '2027-02-01',
  ]);
});

test('only consecutive dates share a range', () => {
  expect(groupDates(['2027-04-13', '2027-04-14', '2027-04-16'])).toEqual([
    { firstDate: '2027-04-13', lastDate: '2027-04-14' },
    { firstDate: '2027-04-16', lastDate: '2027-04-16' },
  ]);
});
