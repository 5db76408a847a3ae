/** The class on a static web page whose browser has been past Splash. It goes when the app replaces that page. */
const MARK = 'returning';

/** Runs before the first paint and long before the app, so that a returning customer is not asked for a PIN code. */
export const MARK_RETURNING_SCRIPT = `
if (localStorage['chicken-mutton.area'] || localStorage['chicken-mutton-secure.account'])
  document.querySelector('#root > div').classList.add('${MARK}')`;

export function isMarkedReturning(): boolean {
  return document.querySelector(`#root > .${MARK}`) !== null;
}
