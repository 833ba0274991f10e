export { createSearchService } from './search/search-service';
