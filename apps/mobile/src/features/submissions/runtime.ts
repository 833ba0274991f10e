export { createSubmissionService } from './service/submission-service';
