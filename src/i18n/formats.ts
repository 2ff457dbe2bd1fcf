import memoizeOne from 'memoize-one';

/** Made at first use, and kept. */
function reusing<Value>(
  create: (language?: string) => {format(value: Value): string},
) {
  const formatIn = memoizeOne(create);
  return (value: Value, language?: string) => formatIn(language).format(value);
}

const dateWith = (parts: Intl.DateTimeFormatOptions) =>
  reusing<Date>(language => new Intl.DateTimeFormat(language, parts));

/**
 * As in `{{meters, number}}`. i18next's own formats build a slow `Intl` object
 * for each new value, and never let it go.
 */
export const FORMATS = {
  number: reusing<number>(language => new Intl.NumberFormat(language)),
  monthAndDay: dateWith({month: 'short', day: 'numeric'}),
  shortDate: dateWith({year: 'numeric', month: 'short', day: 'numeric'}),
  longDate: dateWith({year: 'numeric', month: 'long', day: 'numeric'}),
};
