export { DatesThatMatter } from './DatesThatMatter';
