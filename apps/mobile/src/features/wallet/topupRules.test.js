import { calculateRequiredBaht, listPresets } from './topupRules';

test.each([
  [1, 100],
  [25_000, 250],
  [25_001, 251],
])('a shortfall of %i satang requires %i baht', (shortfallSatang, expectedBaht) => {
  expect(calculateRequiredBaht(shortfallSatang)).toBe(expectedBaht);
});

test('a preset has the bonus of the highest tier at or below it', () => {
  const presets = listPresets([{ minBaht: 1000, bonusPct: 5 }]);

  expect(presets).toEqual([
    { amountBaht: 500 },
    { amountBaht: 1000, bonusPct: 5 },
    { amountBaht: 3000, bonusPct: 5 },
  ]);
});

test('the required amount and every tier take precedence over the defaults', () => {
  const tiers = [
    { minBaht: 2000, bonusPct: 5 },
    { minBaht: 5000, bonusPct: 10 },
    { minBaht: 10_000, bonusPct: 15 },
  ];

  const presets = listPresets(tiers, 150);

  expect(presets.map((preset) => preset.amountBaht)).toEqual([150, 2000, 5000, 10_000]);
});
