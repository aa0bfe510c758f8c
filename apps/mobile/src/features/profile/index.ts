export * from './EditGoalsScreen';
export * from './EditSkillScreen';
export * from './GoalsForm';
export * from './LanguageList';
export * from './LanguageScreen';
export * from './skill-icons';
export * from './SkillForm';
