import type { RoadEventSubtype, RoadEventType } from '@guide/core/road-events';

export const roadEventLabels = {
  title: 'Road event',
  unnamedRoad: 'Unnamed road',
};

export const roadEventFields = {
  type: 'Type of event',
  direction: 'Affected traffic',
  speedLimit: 'Speed limit',
  closedUntil: 'Closed until',
  expiry: 'Shown until',
  confirmations: 'Confirmations',
  goneVotes: '“Gone” votes',
};

export const roadEventReport = {
  unknownLimit: 'Unknown',
  isFixedHint: 'It stays on the map once a moderator approves it.',
  submit: 'Send report',
  sent: 'Thank you for your report.',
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
};

export const roadEventBadges = {
  active: 'Active',
  pending: 'Pending',
  stale: 'May be out of date',
  planned: 'Planned',
  ended: 'Ended',
  fixed: 'Fixed',
  mobile: 'Mobile',
};

export const directions = {
  both: 'Both directions',
  north: 'Northbound',
  northEast: 'North-east',
  east: 'Eastbound',
  southEast: 'South-east',
  south: 'Southbound',
  southWest: 'South-west',
  west: 'Westbound',
  northWest: 'North-west',
};
