export { CoverNotices, CoverTerms } from './BoughtCover';
