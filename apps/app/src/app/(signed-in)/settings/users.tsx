export { UsersScreen as default } from '~/features/organizations/users-screen';
