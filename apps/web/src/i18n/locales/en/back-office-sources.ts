export const sources = {
  title: 'Sources',
  description:
    'Official road events, calendars and cycling news that arrive without moderation. Only the server’s operator can add or remove a source.',
  empty:
    'There is no source yet, so drivers see only what members report. Ask the operator to add one.',
  staleTitle: 'Out of date: {{names}}',
  staleMessage:
    'Nothing new arrives from there, and its road events without an end time expire. Tell the server’s operator.',
  map: {
    title: 'Map data: {{date}} ({{age}})',
    undatedTitle: 'Map data of an unknown date, loaded {{age}}',
    published: 'Published on {{time}}. Phones download it on Wi-Fi.',
    stale:
      'The map is out of date, so newer roads and speed limits are missing. Tell the server’s operator.',
    missing: 'Phones have no map to download yet. Ask the server’s operator to refresh the map.',
  },
  name: 'Source',
  recordTypes: { 'road-events': 'Road events', events: 'Events and notices' },
  state: 'State',
  states: { current: 'Up to date', failing: 'Retrying', stale: 'Out of date' },
  fromFile: 'From a file',
  updated: 'Updated',
  never: 'Never',
  interval: 'Checked every {{intervalMinutes}} min',
  imported: 'Imported',
  omitted: '{{skippedCount}} skipped, {{invalidCount}} invalid',
  lastError: 'Last error',
  errors: {
    network: 'It could not be reached',
    timeout: 'It did not answer in time',
    'http-status': 'It answered with an error',
    'too-large': 'Its content is too large',
    'invalid-content': 'Its content is incomplete or unreadable',
    outdated: 'It sent older data than before',
    internal: 'Its content could not be processed',
  },
  details: 'Technical details: {{name}}',
};
