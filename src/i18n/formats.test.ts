import {say} from '.';

test('one number format serves every altitude', () => {
  const inMeters = meters => say({key: 'common.meters', values: {meters}});
  inMeters(0);
  const create = jest.spyOn(Intl, 'NumberFormat');
  expect(inMeters(8849)).toMatch(/^8,849\sm$/);
  expect(create).not.toHaveBeenCalled();
});
