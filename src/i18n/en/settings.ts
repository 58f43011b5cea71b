export const settings = {
  title: 'Settings',
  general: 'General',
  language: 'Language',
  deviceLanguage: 'Same as the phone',
  notation: 'Diamond numbers',
  notations: {
    automatic: 'Usual for the language',
    diamonds: 'In diamonds',
    tens: 'In tens',
  },
  accessibility: 'Accessibility',
  textSize: 'Text size',
  highContrast: 'High-contrast diagram',
  highContrastHint: 'Tells the balls apart without colour',
  spokenPath: 'Spoken path descriptions',
  spokenPathHint:
    'Describes each solution rail by rail, on screen and to your screen reader',
  reminders: {
    title: 'Reminders',
    enable: 'Practice reminder',
    hint: 'On the days and at the time you choose',
    days: 'Days',
    noDays: 'Choose at least one day to be reminded.',
    time: 'Time',
    deniedTitle: 'Notifications are off',
    deniedMessage:
      'Allow notifications for Railsight in your phone’s settings to get reminders.',
    failed: 'The reminder could not be set. Turn it off and on again.',
    notificationTitle: 'Time for the table',
    notificationBody: 'Today’s position and your next drill are waiting.',
  },
  about: {
    title: 'About Railsight',
    version: 'Version {{version}}',
    tagline: 'Aiming solver and practice coach for three-cushion billiards',
    translations: 'Translations',
    translationsMessage:
      'The Turkish, Korean and Vietnamese texts were written by an AI model. No native speaker has reviewed them, so some terms may differ from those in your club.',
    sources: 'Sources',
    fonts: 'Font licences',
    libraries: 'Library licences',
  },
};
