export { createAccountService } from './account-service';
