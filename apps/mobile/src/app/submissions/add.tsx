export { ProposalScreen as default } from '../../features/submissions';
