export { CustomFieldsScreen as default } from '~/features/custom-fields/custom-fields-screen';
