import { createI18n } from '../../src/i18n/createI18n';
import {
  getInitialValues,
  toVehicleInput,
  validateVehicle,
} from '../../src/screens/vehicles/vehicleFormRules';
import { buildVehicle, RULES } from '../support/fixtures';

const { t } = createI18n('en');
const VALUES = getInitialValues(buildVehicle());

test('stray whitespace is removed and the plate is upper-cased', () => {
  const values = { ...VALUES, model: ' Grand  Caravan ', plate: ' 8kx t21\n' };

  expect(toVehicleInput(values)).toMatchObject({
    model: 'Grand Caravan',
    plate: '8KX T21',
  });
});

test.each(['1', '15', ' 4 '])('the capacity %j is accepted', capacity => {
  const errors = validateVehicle(t, { ...VALUES, capacity }, RULES);

  expect(errors.capacity).toBeUndefined();
});

test.each(['', '0', '16', '4.5', 'four'])(
  'the capacity %j is refused',
  capacity => {
    const errors = validateVehicle(t, { ...VALUES, capacity }, RULES);

    expect(errors.capacity).toBe('Enter a whole number from 1 to 15.');
  },
);

test.each(['A', 'ABCDEFGHIJK'])('the plate %j is refused', plate => {
  const errors = validateVehicle(t, { ...VALUES, plate }, RULES);

  expect(errors.plate).toBe('Enter a plate of 2 to 10 characters.');
});

test('a make of only spaces is refused', () => {
  const errors = validateVehicle(t, { ...VALUES, make: '  ' }, RULES);

  expect(errors.make).toBe('Enter the make, like Toyota.');
});
