export { ActivitiesScreen as default } from '~/features/projects/activities-screen';
