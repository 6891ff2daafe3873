import { createI18n } from '../../src/i18n/createI18n';
import {
  getConflicts,
  getInitialValues,
  getValidCents,
  validateBid,
} from '../../src/screens/offerDetail/bidFormRules';
import {
  buildOffer,
  buildOverlap,
  buildVehicle,
  RULES,
} from '../support/fixtures';

const { t } = createI18n('en');
const VALUES = { amount: '100', vehicleId: 'vehicle-1', note: '' };
const CONTEXT = {
  offer: buildOffer(),
  vehicles: [buildVehicle()],
  rules: RULES,
};

test.each([
  ['0.99', null],
  ['1.00', 100],
  ['5,000.00', 500_000],
  ['5000.01', null],
])('the amount %s is valid as %s cents', (amount, expectedCents) => {
  expect(getValidCents(amount, RULES)).toBe(expectedCents);
});

test('a note of 300 emoji is accepted', () => {
  const note = '🚐'.repeat(300);

  expect(validateBid(t, { ...VALUES, note }, CONTEXT).note).toBeUndefined();
});

test('a note of 301 characters is refused with its length', () => {
  const note = 'x'.repeat(301);

  expect(validateBid(t, { ...VALUES, note }, CONTEXT).note).toBe(
    'Shorten the note to 300 characters. It has 301.',
  );
});

test.each([
  ['wheelchair', 'This patient needs a wheelchair-accessible vehicle.'],
  ['stretcher', 'This patient needs a vehicle that carries a stretcher.'],
] as const)('a standard vehicle is refused for a %s', (mobility, expected) => {
  const context = { ...CONTEXT, offer: buildOffer({ mobility }) };

  expect(validateBid(t, VALUES, context).vehicleId).toBe(expected);
});

test('the default vehicle is one that is free at that time', () => {
  const offer = buildOffer({ overlaps: [buildOverlap({ vehicleId: 'busy' })] });
  const vehicles = [buildVehicle({ id: 'busy' }), buildVehicle({ id: 'free' })];

  expect(getInitialValues(offer, vehicles).vehicleId).toBe('free');
});

test("an interpreter's overlap conflicts whichever vehicle is chosen", () => {
  const overlap = buildOverlap({ needsSameInterpreter: true });

  expect(getConflicts(buildOffer({ overlaps: [overlap] }), 'any')).toEqual([
    overlap,
  ]);
});
