export { MainTabsLayout as default } from '../../../features/navigation/main-tabs-layout';
