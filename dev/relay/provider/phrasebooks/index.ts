import type { LanguageCode } from '@sotto/shared';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import type { Phrasebook } from './phrasebook';
import { pt } from './pt';

export const PHRASEBOOKS: Record<LanguageCode, Phrasebook> = { en, es, fr, de, pt, it, ja };
