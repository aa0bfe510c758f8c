import type { Catalogue } from '../catalogue';
import { appLock } from './app-lock';
import { ask } from './ask';
import { backup } from './backup';
import { coaching } from './coaching';
import { common } from './common';
import { credits } from './credits';
import { diary } from './diary';
import { entries } from './entries';
import { errors } from './errors';
import { history } from './history';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { recording } from './recording';
import { reminders } from './reminders';
import { reviews } from './reviews';
import { safety } from './safety';
import { settings } from './settings';

export const pt: Catalogue = {
  appLock,
  ask,
  backup,
  coaching,
  common,
  credits,
  diary,
  entries,
  errors,
  history,
  onboarding,
  profile,
  recording,
  reminders,
  reviews,
  safety,
  settings,
};
