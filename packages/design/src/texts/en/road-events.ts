import type { RoadEventSubtype, RoadEventType } from '@guide/core/road-events';

export const roadEventLabels = {
  title: 'Road event',
  unnamedRoad: 'Unnamed road',
  parts: 'Where and when',
  pendingEnd:
    'Reported until {{end}}. It is shown for a shorter time until a moderator approves that.',
  unconfirmedEnd:
    'Reported until {{end}}, by a member with no confirmed report yet. It is shown for a shorter time until another driver confirms it.',
  notFoundHint: 'Its reporter or a moderator has removed it, or the link is wrong.',
};

export const roadEventFields = {
  type: 'Type of event',
  subtype: 'What kind of hazard?',
  direction: 'Affected traffic',
  speedLimit: 'Speed limit',
  source: 'Official source',
  extent: 'Affected stretch',
  precision: 'Position',
  approximate: 'Approximate',
  closedUntil: 'Closed until',
  expiry: 'Shown until',
  confirmations: 'Confirmations',
  goneVotes: '“Gone” votes',
};

export const roadEventReport = {
  unknownLimit: 'Unknown',
  isFixedHint: 'It stays on the map once a moderator approves it.',
  submit: 'Send report',
  superCameraHint: 'A VÉDA gantry, which also checks seat belts and lanes.',
  otherSubtype: 'Something else',
  noRoad: 'Move the pin onto a road to choose a direction.',
  end: {
    required: {
      label: roadEventFields.closedUntil,
      hint: 'If none of your reports has been confirmed yet, it is shown for 3 hours unless someone confirms it. Over 7 days needs a moderator’s approval.',
    },
    optional: {
      label: 'Expected end (optional)',
      hint: 'Without one, or until one of your reports is confirmed, it is shown for 24 hours. Over 30 days needs a moderator’s approval.',
    },
  },
  sent: 'Thank you for your report.',
  provisional: 'Thank you. To stay on the map longer, it needs a confirmation.',
  lostReach: 'Waiting for a moderator, because several of your reports were removed.',
  chainedReport: 'Waiting for a moderator, because nobody confirmed your other closure here.',
  manyClosures: 'Waiting for a moderator, because you reported many closures in one day.',
  repeat: 'You have already reported this. Only others can confirm it.',
  corrected: 'Your report is corrected.',
};

export const ownRoadReport = {
  title: 'Your report',
  confirmations_zero: 'No confirmations',
  confirmations_one: 'Confirmed by {{count}} driver',
  confirmations_other: 'Confirmed by {{count}} drivers',
  correct: 'Correct report',
  withdraw: 'Withdraw report',
  confirmTitle: 'Withdraw your report?',
  confirmMessage: 'It leaves the map. What others have reported here stays.',
  confirm: 'Withdraw',
};

export const roadEventVotes = {
  question: 'Is it still there?',
  confirm: 'Still there',
  gone: 'Gone',
  ownReport: 'You reported this, so only others can confirm it.',
};

export const roadEventTypes: Record<RoadEventType, string> = {
  speedcam: 'Speed camera',
  superSpeedcam: 'Super speed camera',
  police: 'Police check',
  authorityCheck: 'Authority check',
  accident: 'Accident',
  closure: 'Road closure',
  roadworks: 'Roadworks',
  congestion: 'Traffic jam',
  hazard: 'Hazard',
};

export const roadEventSubtypes: Record<RoadEventSubtype, string> = {
  averageSpeed: 'Average speed camera',
  redLight: 'Red-light camera',
  speedAndRedLight: 'Speed and red-light camera',
  pothole: 'Pothole',
  object: 'Object on the road',
  stoppedVehicle: 'Stopped vehicle',
  animal: 'Animal on the road',
  ice: 'Icy road',
  laneClosure: 'Lane closure',
  rampClosure: 'Closed slip road',
};

export const roadEventBadges = {
  active: 'Active',
  pending: 'Pending',
  stale: 'May be out of date',
  planned: 'Planned',
  held: 'Held back',
  ended: 'Ended',
  fixed: 'Fixed',
  mobile: 'Mobile',
};

export const directions = {
  both: 'Both directions',
  north: 'Northbound',
  northEast: 'Heading north-east',
  east: 'Eastbound',
  southEast: 'Heading south-east',
  south: 'Southbound',
  southWest: 'Heading south-west',
  west: 'Westbound',
  northWest: 'Heading north-west',
};
