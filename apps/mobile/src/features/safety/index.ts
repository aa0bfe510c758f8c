export { AiLabel } from './AiLabel';
export { CrisisNotice } from './CrisisNotice';
export { HelpLink } from './HelpLink';
export { HelpScreen } from './HelpScreen';
export { ReportSheet } from './ReportSheet';
