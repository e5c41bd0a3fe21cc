export { EmergencyHelp } from './EmergencyHelp';
export { RoadHelpLink } from './RoadHelpLink';
