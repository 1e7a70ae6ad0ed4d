import { page } from './page';
import { report } from './report';

export const en = { ...page, ...report };
