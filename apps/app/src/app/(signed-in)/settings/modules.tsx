export { ModulesScreen as default } from '~/features/organizations/modules-screen';
