export { ActionsScreen as default } from '~/features/certification/inspections/actions-screen';
