export const settings = {
  title: 'Settings',
  defaultMode: 'Default register mode',
  animation: 'Animation',
  animationHint: 'A tapped item flies to the cart.',
  animationReduced: 'Paused while this device is set to reduce motion.',
  language: 'Language',
  about: 'About Kanbai',
  aboutHint: 'Privacy, version and licences',
  version: 'Version {{version}}',
  noData: 'No data is collected',
  noDataDetail:
    'Kanbai has no account and never connects to the internet. Your events, photos, sales and reservations leave this device only in a file that you share, or in the device’s own backup.',
  free: 'Free, with no ads',
  freeDetail:
    'There is nothing to buy, and Kanbai takes no part of your sales.',
  fonts: 'Font licences',
  libraries: 'Open-source licences',
};
