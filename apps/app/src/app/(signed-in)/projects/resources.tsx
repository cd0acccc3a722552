export { ResourcesScreen as default } from '~/features/projects/plan/resources-screen';
