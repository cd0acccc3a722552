export { ActivityScreen as default } from '~/features/projects/activity-screen';
