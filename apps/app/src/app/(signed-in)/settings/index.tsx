export { SettingsScreen as default } from '~/features/organizations/settings-screen';
