export { createCardRequestService } from './card-request-service';
