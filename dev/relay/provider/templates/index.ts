import type { LanguageCode } from '@sotto/shared';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import type { ReplyTemplates } from './reply-templates';
import { pt } from './pt';

export const REPLY_TEMPLATES: Record<LanguageCode, ReplyTemplates> = { en, es, fr, de, pt, it, ja };
