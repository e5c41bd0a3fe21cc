export { useKeptCards } from './saved-cards';
