export const rightText = ({options, rightIndex}) => options[rightIndex].text;

export function expectOnlyRightOption({options, rightIndex}, isRight) {
  expect(options.map(isRight)).toEqual(
    options.map((_, index) => index === rightIndex),
  );
}
