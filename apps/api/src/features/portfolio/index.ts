export { gdvFile } from './gdv/read.ts';
export { importPortfolio, refusalOf } from './import-portfolio.ts';
export { maxProblems } from './report.ts';
export type { Changes, ImportProblem, ImportReport, Progress } from './report.ts';
