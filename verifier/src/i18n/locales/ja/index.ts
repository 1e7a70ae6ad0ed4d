import type { TranslationWithoutSingular } from '../../types';
import { page } from './page';
import { report } from './report';

export const ja: TranslationWithoutSingular = { ...page, ...report };
