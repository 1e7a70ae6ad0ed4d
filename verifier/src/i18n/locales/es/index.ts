import type { Translation } from '../../types';
import { page } from './page';
import { report } from './report';

export const es: Translation = { ...page, ...report };
