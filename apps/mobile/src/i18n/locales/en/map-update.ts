export const mapUpdate = {
  undatedTitle: 'Map data',
  datedTitle: 'Map data: {{date}}',
  idle: 'Updates automatically on Wi-Fi.',
  available: 'Tap to download the newer map ({{megabytes}} MB). This Wi-Fi may use mobile data.',
  offer: 'A newer map is available. This Wi-Fi may use mobile data.',
  download: 'Download ({{megabytes}} MB)',
  downloading: 'Downloading a newer map',
  paused: 'Update paused at {{percent}}%. It continues on Wi-Fi when you are not driving.',
  failed: 'The update was interrupted. It continues later on Wi-Fi.',
  diskFull: 'Free up {{megabytes}} MB on your phone to get the newer map.',
  appOutdated: 'Update the app to get the newer map.',
};
