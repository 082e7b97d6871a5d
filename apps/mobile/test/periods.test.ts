import { describe, expect, test } from 'vitest';
import {
  chooseChartUnit,
  findCalendarUnit,
  getCalendarPeriod,
  getSamePeriodLastYear,
  isSelectableDate,
  shiftPeriod,
  splitPeriod,
} from '../src/features/periods/periods.ts';

const TODAY = '2028-03-10';

const createPeriod = (start, end = start) => ({ start, end });

test('the current month ends today', () => {
  expect(getCalendarPeriod('month', TODAY, TODAY)).toEqual(createPeriod('2028-03-01', TODAY));
});

test('in January, the preferred unit tells this month from this year', () => {
  const period = createPeriod('2028-01-01', '2028-01-08');

  expect(findCalendarUnit(period, period.end)).toBe('month');
  expect(findCalendarUnit(period, period.end, 'year')).toBe('year');
});

test.each(['0020-03-01', '2028-03-11', '2027-02-29', ''])('"%s" cannot be selected', (date) => {
  expect(isSelectableDate(date, TODAY)).toBe(false);
});

describe('shiftPeriod', () => {
  test('steps from the month to date to the whole month before it', () => {
    const previous = shiftPeriod(createPeriod('2028-03-01', TODAY), -1, 'month', TODAY);

    expect(previous).toEqual(createPeriod('2028-02-01', '2028-02-29'));
  });

  test('steps a custom range by its own length', () => {
    const previous = shiftPeriod(createPeriod('2028-03-04', TODAY), -1, undefined, TODAY);

    expect(previous).toEqual(createPeriod('2028-02-26', '2028-03-03'));
  });

  test('never steps past today', () => {
    const next = shiftPeriod(createPeriod('2028-03-02', '2028-03-08'), 1, undefined, TODAY);

    expect(next).toEqual(createPeriod('2028-03-09', TODAY));
  });
});

test('splitting by month keeps the partial months at both ends', () => {
  expect(splitPeriod(createPeriod('2027-12-20', '2028-02-03'), 'month')).toEqual([
    createPeriod('2027-12-20', '2027-12-31'),
    createPeriod('2028-01-01', '2028-01-31'),
    createPeriod('2028-02-01', '2028-02-03'),
  ]);
});

test.each([
  ['2028-02-10', 'day'],
  ['2027-03-11', 'month'],
  ['2020-01-01', 'year'],
])('a chart from %s has a bar for each %s', (start, expected) => {
  expect(chooseChartUnit(createPeriod(start, TODAY))).toBe(expected);
});

describe('getSamePeriodLastYear', () => {
  test.each([
    ['2028-03-01', '2028-03-10', '2027-03-01', '2027-03-10'],
    ['2028-02-01', '2028-02-29', '2027-02-01', '2027-02-28'],
    ['2029-02-01', '2029-02-28', '2028-02-01', '2028-02-29'],
  ])('maps %s ~ %s to %s ~ %s', (start, end, ...expected) => {
    expect(getSamePeriodLastYear({ start, end })).toEqual(createPeriod(...expected));
  });

  test.each(['2028', '2029'])('counts each day of the year before %s once', (year) => {
    const period = createPeriod(`${year}-02-26`, `${year}-03-02`);
    const listLastYearDays = (part) => splitPeriod(getSamePeriodLastYear(part), 'day');

    expect(splitPeriod(period, 'day').flatMap(listLastYearDays)).toEqual(listLastYearDays(period));
  });
});
