import {tripFormSchema} from './tripForm';

test('a trip of more than 366 days is invalid', async () => {
  const dates = {fromDate: '2040-01-01', toDate: '2041-01-01'};

  await expect(tripFormSchema.validateAt('dates', {dates})).rejects.toThrow(
    'A trip can last from one day to one year.',
  );
});
