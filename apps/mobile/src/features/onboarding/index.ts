export { GoalsStep } from './GoalsStep';
export { IntroStep } from './IntroStep';
export { SkillStep } from './SkillStep';
export { WelcomeScreen } from './WelcomeScreen';
