/** The `APP_ID` setting, which the phone builds and the server both read. */
export const APP_ID = {
  fallback: 'org.opinionspectrum.news',
  // iOS refuses an underscore, and Android a hyphen or a part that starts with a digit.
  pattern: /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
  rule: 'must look like org.example.news: dotted parts of letters and digits, each starting with a letter',
};

/** Links that open the installed app. Feeds, unsubscribing and the API stay in the browser. */
export const APP_LINKS = { paths: ['/', '/sign-in/verify'], prefixes: ['/topic/'] };
