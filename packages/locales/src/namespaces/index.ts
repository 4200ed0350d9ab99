export { common } from './common';
export { errors } from './errors';
export { mail } from './mail';
export { match } from './match';
export { reportFlags } from './report-flags';
export { standings } from './standings';
