/** Returns the key of the text that explains the server's rejection of a report or a vote. */
export function getRejectionKey(problemCode: string) {
  switch (problemCode) {
    case 'outside-coverage':
      return 'rejections.outsideCoverage';
    case 'invalid-period':
      return 'rejections.invalidPeriod';
    case 'account-suspended':
      return 'rejections.suspended';
    case 'event-not-active':
    case 'not-found':
      return 'rejections.eventEnded';
    default:
      return 'rejections.other';
  }
}
